import { execFileSync } from 'node:child_process';

import { mealCooked, slotId, type PlanSlot } from './week';

/** A process keeps one time zone, so each case gets its own. */
function inZone(zone: string, expression: string): unknown {
  const code = `const week = require('./core/plan/week.ts'); console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', code], {
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    }),
  );
}

test.each([
  ['Asia/Riyadh', '2027-01-08T21:30:00Z', { weekStart: '2027-01-09', day: 0 }],
  ['America/Los_Angeles', '2027-01-09T07:30:00Z', { weekStart: '2027-01-02', day: 6 }],
])('in %s, %s falls in the local week from Saturday', (zone, instant, place) => {
  expect(inZone(zone, `week.placeInWeek(week.localDate(new Date('${instant}')))`)).toEqual(place);
});

test.each([
  ['ends', '2026-10-24', ['10-24', '10-25', '10-26', '10-27', '10-28', '10-29', '10-30']],
  ['begins', '2026-04-18', ['04-18', '04-19', '04-20', '04-21', '04-22', '04-23', '04-24']],
])('the week in which Cairo’s summer time %s has seven dates', (_, weekStart, days) => {
  expect(inZone('Africa/Cairo', `week.weekDates('${weekStart}')`)).toEqual(days.map((day) => `2026-${day}`));
});

describe('the meal that a finished dish was', () => {
  const slot = (day: number, meal: PlanSlot['meal'], more = {}) => ({
    weekStart: '2027-01-09',
    day,
    meal,
    recipeId: 'a',
    people: 2,
    ...more,
  });
  const slots = [
    slot(0, 'breakfast', { recipeId: 'b' }),
    slot(0, 'lunch', { cooked: true }),
    slot(0, 'dinner'),
    slot(2, 'lunch'),
  ];
  const plan = Object.fromEntries(slots.map((each) => [slotId(each), each]));
  test.each([
    ['the first of the day that is not cooked yet', undefined, '2027-01-09', slots[2]],
    ['the one that it was begun from', '2027-01-09_2_lunch', '2027-01-09', slots[3]],
    ['none on a day that it was not planned for', undefined, '2027-01-10', undefined],
    ['none when its slot has another dish by now', '2027-01-09_0_breakfast', '2027-01-09', undefined],
  ])('is %s', (_, from, date, meal) => expect(mealCooked(plan, { recipeId: 'a', slot: from }, date)).toBe(meal));
});
