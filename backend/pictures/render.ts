import { ANGLED_DEPTH, viewAtAngle } from './canvas/angle';
import { Canvas } from './canvas/canvas';
import { rgb } from './canvas/color';
import { light } from './canvas/light';
import { LOOKS } from './looks';
import { FRAME, type Scene } from './scene';
import { paintCloth, paintSurface } from './table/surfaces';
import { paintUtensil } from './table/utensils';
import { paintVessel } from './table/vessels';

/** Rows of RGB bytes. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Paints a scene at `scale` pixels to a table unit. */
export function render(scene: Scene, scale: number): Bitmap {
  const angled = scene.view === 'angled';
  const canvas = new Canvas(FRAME.width, angled ? ANGLED_DEPTH : FRAME.height, scale, scene.seed);
  for (const utensil of scene.utensils) paintUtensil(canvas, utensil);
  for (const vessel of scene.vessels) paintVessel(canvas, vessel);
  for (const part of scene.parts) {
    const color = rgb(part.color);
    const look = LOOKS[part.look];
    canvas.coat = part.coat === undefined ? undefined : rgb(part.coat);
    for (const spot of part.spots) look(canvas, spot, color, part);
  }
  if (scene.cloth) paintCloth(canvas, scene.cloth);
  paintSurface(canvas, scene.surface);
  const lit = light(canvas, scene.view);
  const height = Math.round(FRAME.height * scale);
  return { pixels: angled ? viewAtAngle(canvas, lit, height) : lit, width: canvas.width, height };
}
