import { storage } from './fakes/async-storage';
import { speaker } from './fakes/audio';
import { disk } from './fakes/disk';
import { files } from './fakes/file-system';
import { network } from './fakes/network';
import { tray } from './fakes/notifications';
import { pickers } from './fakes/pickers';
import { system } from './fakes/system';
import { server } from './http-transport';

export { disk, files, network, pickers, server, speaker, storage, system, tray };

export const NOON = new Date(2027, 0, 9, 12).getTime();
export const MINUTE = 60_000;

/** A phone on which the app has never run, and a backend with the fixture's recipes. */
export function newPhone() {
  jest.clearAllTimers();
  jest.setSystemTime(NOON);
  for (const part of [disk, files, network, pickers, server, speaker, storage, system, tray]) part.reset();
}

/** Ends the app's process with no warning: nothing that it tries from now on reaches the disk. */
export async function endProcess(tearDown = () => {}) {
  disk.dead = true;
  tearDown();
  await jest.advanceTimersByTimeAsync(0);
  // Clearing the timers also puts the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  for (const { listeners } of [network, system, tray]) listeners.clear();
  system.appState = 'active';
  disk.revive();
}

/** Lets the clock run until a promise settles, and gives its result. */
export async function finished<Result>(promise: Promise<Result>) {
  let pending = true;
  void promise.catch(() => undefined).then(() => (pending = false));
  await jest.advanceTimersByTimeAsync(0);
  for (let seconds = 0; pending; seconds++) {
    if (seconds > 600) throw new Error('The promise never settled');
    await jest.advanceTimersByTimeAsync(1000);
  }
  return promise;
}
