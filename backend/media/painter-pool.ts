import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Piscina } from 'piscina';
// With glibc, sharp's libraries are unloaded with the last worker unless the main thread holds them too.
import 'sharp';

import type { PaintTask } from './paint-task';

export interface Painter {
  /** How many pictures it works on at once. */
  threads: number;
  paint: (task: PaintTask) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

const IDLE_MS = 60_000;

/** Paints off the main thread. Its threads start when needed and end when idle. */
export function createPainterPool(threads: number = availableParallelism()): Painter {
  const pool = new Piscina<PaintTask, Uint8Array>({
    filename: path.join(__dirname, 'paint-worker.js'),
    execArgv: [],
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_MS,
  });
  return { threads, paint: (task) => pool.run(task), close: () => pool.destroy() };
}
