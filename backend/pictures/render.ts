import { ANGLED_DEPTH, viewAtAngle } from './canvas/angle';
import { Canvas } from './canvas/canvas';
import { rgb } from './canvas/color';
import { light } from './canvas/light';
import { LOOKS } from './looks';
import { FRAME, type Scene, type Spot } from './scene';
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
  const { zoom } = scene;
  const canvas = new Canvas(
    FRAME.width / zoom,
    (angled ? ANGLED_DEPTH : FRAME.height) / zoom,
    scale * zoom,
    scene.seed,
  );
  const cropped = (1 - 1 / zoom) / 2;
  const framed = (spot: Spot): Spot => ({
    ...spot,
    x: spot.x - FRAME.width * cropped,
    y: spot.y - FRAME.height * cropped,
  });
  for (const utensil of scene.utensils) paintUtensil(canvas, { ...utensil, spot: framed(utensil.spot) });
  for (const vessel of scene.vessels) paintVessel(canvas, { ...vessel, spot: framed(vessel.spot) });
  for (const part of scene.parts) {
    const color = rgb(part.color);
    const look = LOOKS[part.look];
    canvas.coat = part.coat === undefined ? undefined : rgb(part.coat);
    for (const spot of part.spots) look(canvas, framed(spot), color, part);
  }
  if (scene.cloth) paintCloth(canvas, { ...scene.cloth, spot: framed(scene.cloth.spot) });
  paintSurface(canvas, scene.surface);
  const lit = light(canvas, scene.view);
  const height = Math.round(FRAME.height * scale);
  return { pixels: angled ? viewAtAngle(canvas, lit, height) : lit, width: canvas.width, height };
}
