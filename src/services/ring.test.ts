import { speaker, system } from '@/testing/phone';

import { startRinging } from './ring';

test('it rings and vibrates until it is stopped, and then frees its player', () => {
  const stop = startRinging();
  jest.advanceTimersByTime(60_000);
  expect(speaker.isRinging()).toBe(true);
  expect(system.vibrations).toBeGreaterThan(20);

  stop();
  system.vibrations = 0;
  jest.advanceTimersByTime(60_000);
  expect({ players: speaker.players.size, vibrations: system.vibrations }).toEqual({ players: 0, vibrations: 0 });
});

test('during a phone call it vibrates, and it sounds once the call ends', () => {
  speaker.inCall = true;
  startRinging();
  jest.advanceTimersByTime(5000);
  expect(system.vibrations).toBeGreaterThan(1);

  speaker.inCall = false;
  jest.advanceTimersByTime(2000);
  expect(speaker.isRinging()).toBe(true);
});
