import type { Canvas } from './canvas';

const { floor, max, min, round, sqrt } = Math;

/** Columns that the light moves for each row. Several directions make a window's soft shadow. */
const DIRECTIONS = [0.55, 0.85, 1.15, 1.5];
/** The slopes of the window's sill and lintel as the table sees them. */
const LOWEST_SLOPE = 0.36;
const HIGHEST_SLOPE = 1.05;
const MARGIN = 3;

/** Sweeps light across the canvas a row at a time, remembering how high the shade lies and how far it has come. */
export class ShadowSweep {
  /** The present row: 0 in full light and 1 in full shade. */
  readonly shade: Float32Array;
  private readonly rays: { lean: number; ceiling: Float32Array; run: Float32Array }[];

  constructor(private readonly canvas: Canvas) {
    const row = (): Float32Array => new Float32Array(canvas.width + MARGIN);
    this.shade = row();
    this.rays = DIRECTIONS.map((lean) => ({ lean, ceiling: row(), run: row() }));
  }

  advance(row: number): void {
    const { shade } = this;
    const { width, z: heights, scale } = this.canvas;
    const share = 1 / this.rays.length;
    shade.fill(0);
    for (const { lean, ceiling, run } of this.rays) {
      const stride = sqrt(1 + lean * lean) / scale;
      const drop = stride * LOWEST_SLOPE;
      const widening = stride * (HIGHEST_SLOPE - LOWEST_SLOPE);
      const whole = floor(lean);
      const far = lean - whole;
      // Right to left, so that the previous row can be overwritten in place.
      for (let column = width - 1; column >= 0; column--) {
        const from = column + MARGIN - whole;
        const level = ceiling[from]! * (1 - far) + ceiling[from - 1]! * far - drop;
        const z = heights[row * width + column]!;
        if (level > z) {
          const penumbra = run[from]! * (1 - far) + run[from - 1]! * far + widening;
          shade[column]! += min(1, (level - z) / (penumbra + 1.5)) * share;
          ceiling[column + MARGIN] = level;
          run[column + MARGIN] = penumbra;
        } else {
          ceiling[column + MARGIN] = z;
          run[column + MARGIN] = 0;
        }
      }
    }
  }
}

/** The height field blurred over a radius. It is smooth, so it is kept small and enlarged a row at a time. */
export class BlurredHeights {
  readonly row: Float32Array;
  private readonly step: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly values: Float32Array;

  constructor(canvas: Canvas, radius: number) {
    this.step = max(1, round((radius * canvas.scale) / 2));
    this.columns = floor(canvas.width / this.step) + 2;
    this.rows = floor(canvas.height / this.step) + 2;
    this.row = new Float32Array(this.columns * this.step);
    this.values = new Float32Array(this.columns * this.rows);
    for (let row = 0; row < this.rows; row++) {
      const start = min(canvas.height - 1, row * this.step) * canvas.width;
      for (let column = 0; column < this.columns; column++) {
        this.values[row * this.columns + column] = canvas.z[start + min(canvas.width - 1, column * this.step)]!;
      }
    }
    const spare = new Float32Array(this.values.length);
    for (let pass = 0; pass < 2; pass++) {
      blurAndTranspose(this.values, spare, this.columns, this.rows);
      blurAndTranspose(spare, this.values, this.rows, this.columns);
    }
  }

  advance(row: number): void {
    const { step, columns, values } = this;
    const upper = floor(row / step) * columns;
    const down = (row % step) / step;
    let left = values[upper]! * (1 - down) + values[upper + columns]! * down;
    for (let column = 1, out = 0; column < columns; column++) {
      const right = values[upper + column]! * (1 - down) + values[upper + columns + column]! * down;
      const rise = (right - left) / step;
      for (let across = 0; across < step; across++) this.row[out++] = left + rise * across;
      left = right;
    }
  }
}

function blurAndTranspose(source: Float32Array, target: Float32Array, columns: number, rows: number): void {
  const last = columns - 1;
  for (let row = 0; row < rows; row++) {
    const start = row * columns;
    for (let column = 0; column < columns; column++) {
      const near =
        source[start + max(0, column - 1)]! + source[start + column]! + source[start + min(last, column + 1)]!;
      const far = source[start + max(0, column - 2)]! + source[start + min(last, column + 2)]!;
      target[column * rows + row] = (near + far) * 0.2;
    }
  }
}
