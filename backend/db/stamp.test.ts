import { setImmediate as nextTurn } from 'node:timers/promises';

import { shareFreshReads } from './stamp';

test('callers share a read that has not begun, and never one that has', async () => {
  const finishers: ((value: string) => void)[] = [];
  const read = shareFreshReads(() => new Promise<string>((resolve) => finishers.push(resolve)));

  const early = [read(), read()];
  await nextTurn();
  const late = read();
  await nextTurn();
  finishers.forEach((finish, n) => finish(`read ${n}`));

  expect(await Promise.all([...early, late])).toEqual(['read 0', 'read 0', 'read 1']);
});
