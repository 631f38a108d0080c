import { fitIngredients } from '../allergens/fit';
import { portion, recipe } from '../testing/recipes';
import { add, listing } from '../testing/shopping';
import { clearing, takenOver } from './bought';
import { recipePurchases } from './list';

describe('what is bought', () => {
  const dish = recipe('أ', [portion('rice', 400, 'g')]);
  const boughtFor = (slot?: string) =>
    add([], recipePurchases(dish, fitIngredients(dish, [], []), listing(4, slot))).map((item) => ({
      ...item,
      checked: true,
    }));

  test.each([
    [undefined, null],
    ['2026-12-26_6_lunch', null],
    ['2027-01-02_0_lunch', expect.objectContaining({ cleared: true })],
  ])('for the meal %s is cleared to %j', (slot, after) =>
    expect(Object.values(clearing(boughtFor(slot), '2027-01-10'))).toEqual([after]),
  );

  test.each([
    ['2027-01-12', 1],
    ['2027-01-15', 0],
  ])('on 6 January is taken over by a meal moved on %s: %d', (today, count) => {
    const meal = { weekStart: '2027-01-09', day: 6, meal: 'lunch', recipeId: dish.id, people: 4 } as const;
    expect(takenOver(boughtFor('2027-01-09_0_lunch'), {}, meal, listing(4), today)).toHaveLength(count);
  });
});
