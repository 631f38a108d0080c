import fc from 'fast-check';

import { alertsOf } from '@core/cooking/alerts';
import { MINUTE, newPhone, NOON, tray } from '@/testing/phone';
import { FATTOUSH, SOUP } from '@/testing/samples';
import { settle, startStore, type Store } from '@/testing/store';

const DISHES = [SOUP, FATTOUSH];

let store: Store;

/** What the screens do: a sync after each change, and a renewal at each start and return to the front. */
const sync = (renew = false) => store.syncAlerts(alertsOf(Object.values(store.saved().sessions)), renew);

const named = (requests: ReturnType<typeof tray.scheduled>) =>
  requests.map(({ content, trigger }) => ({
    timer: `${content.data?.recipeId}/${content.data?.stepIndex}`,
    at: trigger.date,
  }));

async function putOnStove() {
  newPhone();
  tray.status = 'granted';
  store = await startStore();
  for (const dish of DISHES) store.beginCooking(dish, 4);
}

beforeEach(putOnStove);

const event = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      kind: fc.constant('timer'),
      dish: fc.constantFrom(SOUP.id, SOUP.id, FATTOUSH.id),
      step: fc.nat(2),
      action: fc.constantFrom('start', 'start', 'start', 'pause', 'reset', 'add-minute', 'dismiss'),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('jump'), ms: fc.integer({ min: -1.2e6, max: 1.8e6 }) }) },
  fc.record({ kind: fc.constantFrom('finish', 'begin'), dish: fc.nat(1) }),
  fc.record({ kind: fc.constant('restart') }),
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('look') }) },
);

function expectOneAlertEach() {
  const running = Object.values(store.saved().sessions).flatMap(({ recipeId, timers }) =>
    timers
      .filter(({ state }) => state === 'running')
      .map(({ stepIndex, endsAt }) => ({ timer: `${recipeId}/${stepIndex}`, end: Date.parse(endsAt!) })),
  );
  const alerts = [...named(tray.scheduled()), ...named(tray.shown())];
  for (const { timer } of alerts) expect(running.map((known) => known.timer)).toContain(timer);
  for (const { timer, end } of running) {
    const own = alerts.filter((alert) => alert.timer === timer);
    // One that ended before its alert could be scheduled has none, and rings in the app.
    if (end <= Date.now()) expect(own.length).toBeLessThanOrEqual(1);
    else {
      expect(named(tray.scheduled()).filter((alert) => alert.timer === timer)).toEqual(own);
      expect(own).toEqual([{ timer, at: Math.ceil(end / 1000) * 1000 }]);
    }
  }
}

test('any order of timer actions, clock jumps and restarts leaves one alert per running timer, and no other', async () => {
  const lags = fc.array(fc.nat(20), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.array(event, { maxLength: 40, size: 'max' }), lags, async (events, turns) => {
      await putOnStove();
      let calls = 0;
      tray.lag = async () => {
        for (let left = turns[calls++ % turns.length]!; left > 0; left--) await null;
      };
      for (const next of [...events, { kind: 'look' as const }]) {
        if (next.kind === 'timer') store.changeTimer(next.dish, next.step, next.action);
        if (next.kind === 'finish') store.finishCooking(DISHES[next.dish]!.id);
        if (next.kind === 'begin') store.beginCooking(DISHES[next.dish]!, 2);
        if (next.kind === 'jump') {
          tray.deliverDue();
          jest.setSystemTime(Date.now() + next.ms);
        }
        if (next.kind === 'restart') {
          await settle();
          store = await startStore();
        }
        const synced = sync(next.kind === 'jump' || next.kind === 'restart');
        if (next.kind !== 'look') continue;
        await synced;
        expectOneAlertEach();
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a quick start and pause leaves no alarm, though scheduling is slow', async () => {
  tray.lag = () => new Promise((resolve) => setTimeout(resolve, 50));
  store.changeTimer(SOUP.id, 0, 'start');
  void sync();
  store.changeTimer(SOUP.id, 0, 'pause');
  void sync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(tray.cancelled).toHaveLength(1);
  expect(tray.scheduled()).toEqual([]);
});

test('an alert that the system refuses costs no other timer its own', async () => {
  tray.refuses = ({ content }) => content.data?.stepIndex === 0;
  for (const step of [0, 1]) store.changeTimer(SOUP.id, step, 'start');
  await sync();
  expect(named(tray.scheduled())).toEqual([{ timer: `${SOUP.id}/1`, at: NOON + 28 * MINUTE }]);
});

test('an alert that the cook has cleared does not come again', async () => {
  store.changeTimer(SOUP.id, 0, 'start');
  await sync();
  jest.setSystemTime(NOON + 7 * MINUTE);
  tray.tap(tray.shown()[0]!);
  await sync(true);
  expect([...tray.scheduled(), ...tray.shown()]).toEqual([]);
});

test('in front, where the app rings by itself, an alert joins the list without a second sound', async () => {
  expect(await tray.handler?.handleNotification()).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
});

test('deleting a recipe cancels its timers', async () => {
  store.beginCooking({ ...SOUP, id: 'own_a' }, 2);
  store.changeTimer('own_a', 0, 'start');
  await sync();
  await store.deleteOwnRecipe('own_a');
  await sync();
  expect(tray.cancelled).toHaveLength(1);
  expect(tray.scheduled()).toEqual([]);
});
