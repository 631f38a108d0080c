import { portion, recipe, step } from '../testing/recipes';
import { alertsOf } from './alerts';
import { preheating } from './preheat';
import {
  hasForgottenTimer,
  hasProgress,
  newSession,
  stepToDo,
  timerOf,
  turnedTo,
  withCorrection,
  withTimer,
} from './session';
import { actOnTimer, clockText, idleTimer, isRinging, secondsLeft, type TimerAction } from './timer';

const NOON = Date.parse('2027-01-06T12:00:00Z');
const at = (minutes: number) => NOON + minutes * 60_000;

describe('a 10-minute timer', () => {
  test.each<[[TimerAction, number][], number, number, string, boolean]>([
    [[['start', 0]], 7, 180, 'running', false],
    [[['start', 0]], 11, 0, 'running', true],
    [
      [
        ['start', 0],
        ['start', 5],
      ],
      7,
      180,
      'running',
      false,
    ],
    [
      [
        ['start', 0],
        ['pause', 4],
      ],
      60,
      360,
      'paused',
      false,
    ],
    [
      [
        ['start', 0],
        ['pause', 4],
        ['start', 60],
      ],
      61,
      300,
      'running',
      false,
    ],
    [
      [
        ['start', 0],
        ['pause', 11],
      ],
      12,
      0,
      'running',
      true,
    ],
    [
      [
        ['start', 0],
        ['reset', 4],
      ],
      60,
      600,
      'idle',
      false,
    ],
    [[['add-minute', 0]], 5, 660, 'idle', false],
    [
      [
        ['start', 0],
        ['add-minute', 4],
      ],
      5,
      360,
      'running',
      false,
    ],
    [
      [
        ['start', 0],
        ['add-minute', 15],
      ],
      15,
      60,
      'running',
      false,
    ],
    [
      [
        ['start', 0],
        ['dismiss', 4],
      ],
      5,
      300,
      'running',
      false,
    ],
    [
      [
        ['start', 0],
        ['dismiss', 11],
      ],
      12,
      0,
      'finished',
      false,
    ],
    [
      [
        ['start', 0],
        ['dismiss', 11],
        ['start', 20],
      ],
      21,
      540,
      'running',
      false,
    ],
  ])('after %j, at minute %i has %i s left and is %s', (actions, minute, left, state, ringing) => {
    const timer = actions.reduce((each, [action, when]) => actOnTimer(each, action, at(when)), idleTimer(0, 600));
    expect([secondsLeft(timer, at(minute)), timer.state, isRinging(timer, at(minute))]).toEqual([left, state, ringing]);
  });

  test.each([
    [330, '05:30'],
    [0, '00:00'],
    [3930, '1:05:30'],
  ])('%i s reads %s', (seconds, text) => expect(clockText(seconds)).toBe(text));
});

describe('a dish on the stove', () => {
  const steps = [step('نقطع'), step('نغلي', { timerSeconds: 600 }), step('نخبز', { timerSeconds: 1200 })];
  const dish = recipe('حساء', [portion('rice'), portion('onion')], { steps });
  const fresh = newSession({ id: 's', recipe: dish, people: 4, view: 'pages', openedAt: new Date(NOON).toISOString() });
  const running = withTimer(fresh, actOnTimer(timerOf(fresh, 1)!, 'start', NOON));

  test('has one alert for each running timer, naming its step', () => {
    expect(alertsOf([fresh])).toEqual([]);
    expect(alertsOf([running])).toMatchObject([{ at: at(10), stepIndex: 1, stepText: 'نغلي', dish: 'حساء' }]);
  });

  test('offers a timer that was never started, unless the step is done', () => {
    expect([0, 1, 2].map((index) => hasForgottenTimer(running, index))).toEqual([false, false, true]);
    expect(hasForgottenTimer({ ...running, doneSteps: [2] }, 2)).toBe(false);
  });

  test.each([
    [-1, [], 0],
    [1, [], 1],
    [0, [0, 1], 2],
    [1, [0, 2], 1],
    [1, [1, 2], 1],
  ])('at page %i with %j done, the step to do is %i', (page, doneSteps, step) => {
    expect(stepToDo({ ...fresh, page, doneSteps })).toBe(step);
  });

  test('counts as begun once anything is marked or started', () => {
    expect([fresh, running, { ...fresh, gathered: ['i1'] }].map(hasProgress)).toEqual([false, true, true]);
  });

  const corrected = [{ ...portion('rice'), allergenTags: ['gluten'] }, portion('onion'), portion('butter')];

  test('takes a correction whole when the steps still line up, and keeps its running timer', () => {
    const latest = recipe('حساء', corrected, { steps: [steps[0], steps[1], step('نخبز', { timerSeconds: 900 })] });
    const session = withCorrection(running, latest);
    expect(session.recipe).toBe(latest);
    expect(session.timers).toEqual([timerOf(running, 1), idleTimer(2, 900)]);
  });

  test('takes other steps too while nothing is marked or started', () => {
    const latest = recipe('حساء', corrected, { steps: [step('نغلي', { timerSeconds: 60 })] });
    expect(withCorrection(fresh, latest)).toEqual({ ...fresh, recipe: latest, timers: [idleTimer(0, 60)] });
  });

  test('keeps its steps but takes the allergens when they do not', () => {
    const { recipe: kept } = withCorrection(running, recipe('حساء', corrected));
    expect(kept.steps).toEqual(dish.steps);
    expect(kept.allergens).toEqual(['gluten', 'dairy']);
    expect(kept.ingredients[0].allergenTags).toEqual(['gluten']);
  });
});

test.each([
  [['نعجن', 'نفرد', 'نخبزها في فرن مسخَّن إلى 190 درجة 30 دقيقة.'], { page: 1, degrees: 190 }],
  [['نحمّصه في فرن مسخّن مسبقًا على ٢١٠ درجات.', 'نعيده إلى الفرن'], { page: -1, degrees: 210 }],
  [['ندهن الخبز الفرنسي', 'ندخله الفرن الساخن على 200 درجة'], { page: 0, degrees: 200 }],
  [['نحمّي الفرن', 'نخبزها في فرن مسخّن على 240 درجة'], undefined],
  [['نقلي في زيت ساخن على 180 درجة'], undefined],
])('the oven for %j is lit at %j', (texts, oven) => expect(preheating(texts.map((text) => ({ text })))).toEqual(oven));

test.each<[string, [page: number, forTimer?: boolean][], number | undefined]>([
  ['a timer of an earlier step', [[1, true]], 4],
  [
    'two timers',
    [
      [2, true],
      [0, true],
    ],
    4,
  ],
  ['a timer, then a page short of it', [[1, true], [2]], 4],
  ['a timer, then the page that was left', [[1, true], [4]], undefined],
  ['a timer, a return and a look back', [[1, true], [4], [3]], undefined],
  ['a timer of a later step', [[5, true]], undefined],
  ['a look back', [[3]], undefined],
])('from page 4, the way back after %s', (_, turns, returnTo) => {
  const start = newSession({ id: 's', recipe: recipe('طبق', []), people: 2, view: 'pages', openedAt: '' });
  const end = turns.reduce((now, turn) => ({ ...now, ...turnedTo(now, ...turn) }), { ...start, page: 4 });
  expect(end.returnTo).toBe(returnTo);
});
