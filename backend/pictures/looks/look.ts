import type { Canvas } from '../canvas/canvas';
import type { Rgb } from '../canvas/color';
import type { Spot, Styling } from '../scene';

/** Draws one food at one spot. */
export type Look = (canvas: Canvas, spot: Spot, color: Rgb, styling: Styling) => void;
