import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { brokenScreen, happen, killApp, launch, pass, pathname, press, visit } from '@/testing/app';
import { cook, startTimer, stepShown, timerCard, timerStrip, turnTo } from '@/testing/cooking';
import { disk, MINUTE, NOON, speaker, storage, system, tray } from '@/testing/phone';
import { componentsRedrawn } from '@/testing/redraws';
import { MANDI, SOUP, withFirstStep } from '@/testing/samples';

const ended = (step: number, dish = SOUP.title) => t('timerEnded', { step, dish });
const titles = (requests: ReturnType<typeof tray.shown>) => requests.map(({ content }) => content.title);
const soupFor = (minutes: number) => withFirstStep(SOUP, { timerSeconds: minutes * 60 });

test('check 8, step timer: a notification comes after 60 s in the background, and the step can be marked done', async () => {
  await cook(soupFor(1));
  jest.setSystemTime(NOON + MINUTE);
  await startTimer();
  expect(tray.scheduled()).toMatchObject([
    {
      content: { title: ended(1), body: SOUP.steps[0]!.text, sound: 'timer.wav', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: NOON + 2 * MINUTE, channelId: 'timers' },
    },
  ]);
  expect([...tray.channels]).toMatchObject(
    Platform.OS === 'android' ? [['timers', { name: 'مؤقتات الطبخ', importance: 7 }]] : [],
  );

  await happen(() => system.moveTo('background'));
  jest.setSystemTime(NOON + 2 * MINUTE);
  expect(titles(tray.shown())).toEqual([ended(1)]);

  await happen(() => system.moveTo('active'));
  expect(speaker.isRinging()).toBe(true);
  await press(t('stopRinging'), 'button', timerCard(1));
  await press(t('done'), 'checkbox');
  expect(storage.records('sessions')).toMatchObject([{ doneSteps: [0] }]);
  expect(speaker.isRinging()).toBe(false);
  expect([...tray.scheduled(), ...tray.shown()]).toEqual([]);
});

test('start 10 min at 12:00, kill the app, open at 12:07 and 12:11: 3:00 left, then finished with one alert', async () => {
  await cook(soupFor(10));
  jest.setSystemTime(NOON);
  await startTimer();

  await killApp();
  jest.setSystemTime(NOON + 7 * MINUTE);
  await launch();
  expect(timerStrip().getByText('03:00')).toBeOnTheScreen();
  expect(tray.scheduled()).toHaveLength(1);

  await killApp();
  jest.setSystemTime(NOON + 11 * MINUTE);
  await launch();
  expect(screen.getByText(ended(1))).toBeOnTheScreen();
  expect(screen.getByText('قبل دقيقة')).toBeOnTheScreen();
  expect({ scheduled: tray.scheduled(), deliveries: tray.deliveries }).toEqual({ scheduled: [], deliveries: 1 });
});

test('ticking a step stops its ring, and leaves a timer that still runs', async () => {
  await cook(soupFor(1));
  await startTimer();
  await press(t('done'), 'checkbox');
  await press(t('done'), 'checkbox');
  await pass(MINUTE);
  expect(speaker.isRinging()).toBe(true);
  await press(t('done'), 'checkbox');
  expect(speaker.isRinging()).toBe(false);
  expect(screen.queryByText(ended(1))).toBeNull();
});

test('timers on steps 2 and 4 stay in sight on step 5, each alert names its step, and pausing cancels only one', async () => {
  await cook(MANDI);
  for (const step of [2, 4]) {
    await turnTo(step);
    await startTimer();
  }
  await turnTo(5);
  expect(
    timerStrip()
      .getAllByText(/^الخطوة/)
      .map(({ props }) => props.children),
  ).toEqual(['الخطوة 2', 'الخطوة 4']);
  expect(titles(tray.scheduled())).toEqual([ended(2, MANDI.title), ended(4, MANDI.title)]);

  const [second, fourth] = tray.scheduled();
  await press(/الخطوة 2/, 'button', timerStrip());
  await press(t('pauseTimer'), 'button', timerCard(2));
  expect(tray.cancelled).toEqual([second!.identifier]);
  expect(tray.scheduled()).toEqual([fourth]);
  expect(timerStrip().getAllByText(/^الخطوة/)).toHaveLength(2);
  await press(t('backToStep', { step: 5 }));
  expect(screen.getByText(t('stepOf', { step: 5, total: MANDI.steps.length }))).toBeOnTheScreen();
});

test('the reminder of a timer that was never started takes the place of the hint, until it is answered', async () => {
  tray.answer = 'denied';
  await cook(soupFor(5));
  await startTimer();
  await turnTo(3);
  expect(screen.getByText(t('forgottenTimer', { step: 2 }))).toBeOnTheScreen();
  expect(screen.queryByText(t('hint.alerts-off'))).toBeNull();
  await press(t('startIt'));
  expect(screen.getByText(t('hint.alerts-off'))).toBeOnTheScreen();
});

test('that reminder goes once a later step is done', async () => {
  await cook(soupFor(5));
  await turnTo(3);
  expect(screen.getByText(t('forgottenTimer', { step: 2 }))).toBeOnTheScreen();
  await press(t('done'), 'checkbox');
  expect(screen.queryByText(t('forgottenTimer', { step: 2 }))).toBeNull();
});

test('with notifications denied it still rings in the app, and the hint shows once', async () => {
  tray.answer = 'denied';
  await cook(soupFor(1));
  await startTimer();
  expect(screen.getByText(t('hint.alerts-off'))).toBeOnTheScreen();
  await pass(MINUTE);
  expect({ ringing: speaker.isRinging(), shown: tray.shown() }).toEqual({ ringing: true, shown: [] });
  expect(system.vibrations).toBeGreaterThan(0);

  await launch(`/cook/${SOUP.id}`);
  await turnTo(2);
  await startTimer();
  expect(timerStrip().getAllByRole('button')).toHaveLength(2);
  expect(screen.queryByText(t('hint.alerts-off'))).toBeNull();
});

test('only Android offers its exact-alarm page, and a return to the app schedules running timers again', async () => {
  await cook(SOUP);
  await startTimer();
  const onAndroid = Platform.OS === 'android';
  expect(screen.queryAllByText(t('hint.exact-alarms'))).toHaveLength(Number(onAndroid));
  if (onAndroid) await press(t('openSettings'));
  expect(system.opened).toEqual(onAndroid ? ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'] : []);

  const [before] = tray.scheduled();
  await happen(() => system.moveTo('background'));
  await happen(() => system.moveTo('active'));
  expect(tray.scheduled()).toEqual([before]);
  expect(tray.scheduled()[0]).not.toBe(before);
});

describe('a tapped notification', () => {
  beforeEach(async () => {
    await cook(SOUP);
    await turnTo(2);
    await startTimer();
    await turnTo(3);
    jest.setSystemTime(NOON + 30 * MINUTE);
  });

  const tap = () => tray.tap(tray.shown()[0]!);

  test('opens its step from another step', async () => {
    await happen(tap);
    expect(stepShown()).toBe(2);
  });

  test('opens its step from another screen', async () => {
    await launch('/shopping');
    await happen(tap);
    expect(stepShown()).toBe(2);
  });

  test('opens its step on a cold start, with Home behind it, and not again at the next start', async () => {
    await killApp();
    tap();
    await launch();
    expect(stepShown()).toBe(2);
    await press(t('leaveCooking'));
    expect(pathname()).toBe('/');

    await launch();
    expect(pathname()).toBe('/');
  });

  test('opens Home when its dish is no longer cooking', async () => {
    await killApp();
    tap();
    storage.rows.delete(`saved/sessions/${SOUP.id}`);
    await launch();
    expect(screen.getByText(t('homeTitle'))).toBeOnTheScreen();
  });
});

test('a timer still rings over a screen that has crashed', async () => {
  await cook(soupFor(1));
  await startTimer();
  await launch('/plan', brokenScreen('(tabs)/plan'));
  await pass(MINUTE);
  expect(screen.getByText(t('crashed'))).toBeOnTheScreen();
  expect(speaker.isRinging()).toBe(true);
});

test('a ticking timer writes nothing to storage and redraws only itself', async () => {
  await cook(soupFor(10));
  await startTimer();
  await pass(5000);
  disk.writes = 0;
  const redrawn = await componentsRedrawn(() => pass(20_000));
  expect(timerCard(1).getByText('09:35')).toBeOnTheScreen();
  expect(redrawn).toEqual(['Countdown', 'TimerRing']);
  expect(disk.writes).toBe(0);
});

test('the page of another dish shows a running timer, and leads back to its step', async () => {
  await cook(soupFor(10));
  jest.setSystemTime(NOON);
  await startTimer();
  await visit(`/recipe/${MANDI.id}`);
  expect(screen.getByText(t('startCooking'))).toBeOnTheScreen();
  await press(/10:00|09:59/, 'button', timerStrip());
  expect(stepShown()).toBe(1);
});

test('it also leads back to a dish that has no timer going', async () => {
  await cook(soupFor(10));
  await turnTo(2);
  await visit(`/recipe/${MANDI.id}`);
  await press(SOUP.title, 'button', timerStrip());
  expect(stepShown()).toBe(2);
});
