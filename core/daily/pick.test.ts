import { addLocalDays } from '../plan/week';
import { dishesForToday, pickForDay, selectionForDay, type DailyPick } from './pick';

function month(ids: string[]): string[] {
  const picks: DailyPick[] = [];
  for (let day = 0; day < 31; day++) {
    const date = addLocalDays('2027-01-01', day);
    picks.push({ date, recipeId: pickForDay(date, ids, picks)! });
  }
  return picks.map(({ recipeId }) => recipeId);
}

test.each([
  [20, 8],
  [8, 8],
  [3, 3],
  [2, 2],
])('with %i eligible, any %i days running are all different', (eligible, run) => {
  const picks = month(Array.from({ length: eligible }, (_, id) => `r${id}`));
  for (let day = 0; day + run <= picks.length; day++) expect(new Set(picks.slice(day, day + run)).size).toBe(run);
});

test('one eligible recipe is picked every day, and none gives no pick', () => {
  expect(new Set(month(['only']))).toEqual(new Set(['only']));
  expect(pickForDay('2027-01-06', [], [])).toBeUndefined();
});

test('a day’s own stored pick does not push it elsewhere', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const recipeId = pickForDay('2027-01-06', ids, [])!;
  expect(pickForDay('2027-01-06', ids, [{ date: '2027-01-06', recipeId }])).toBe(recipeId);
});

test.each([0, 1, 5, 8, 30])('a row from %i dishes repeats none', (count) => {
  const items = Array.from({ length: count }, (_, id) => id);
  expect(new Set(selectionForDay('2027-01-06', items, 8)).size).toBe(Math.min(count, 8));
});

test.each([
  [8, false, 8],
  [8, true, 9],
  [7, false, 11],
  [0, true, 4],
])(
  'with %i plain meals, a hard one and three that are no meal for today, experienced %s, %i may be picked',
  (count, experienced, left) => {
    const meal = { course: 'main', totalMinutes: 60, difficulty: 'beginner' } as const;
    const dishes = [
      ...Array.from({ length: count }, () => meal),
      { ...meal, difficulty: 'advanced' },
      { ...meal, course: 'sauce' },
      { ...meal, course: 'side' },
      { ...meal, totalMinutes: 780 },
    ] as const;
    expect(dishesForToday(dishes, experienced)).toEqual(dishes.slice(0, left));
  },
);
