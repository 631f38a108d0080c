import { fitIngredients } from '../allergens/fit';
import { slotId } from '../plan/week';
import { portion, recipe } from '../testing/recipes';
import { add, listing } from '../testing/shopping';
import { clearing, shoppingFor } from './bought';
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
    ['2027-01-12', [4], []],
    ['2027-01-12', [6], [200]],
    ['2027-01-12', [4, 4], [400]],
    ['2027-01-15', [4], [400]],
  ])('on 6 January, for a meal planned again on %s for %j people, leaves %j to buy', (today, counts, amounts) => {
    const fitted = fitIngredients(dish, [], []);
    const slots = counts.map(
      (people, at) => ({ weekStart: '2027-01-09', day: 5 + at, meal: 'lunch', recipeId: dish.id, people }) as const,
    );
    const meals = slots.map((slot) => ({ recipe: dish, fitted, listing: listing(slot.people, slotId(slot)) }));
    const plan = Object.fromEntries(slots.map((slot) => [slotId(slot), slot]));
    const { purchases } = shoppingFor(meals, boughtFor('2027-01-09_0_lunch'), plan, today);
    expect(purchases.map(({ amount }) => amount)).toEqual(amounts);
  });
});
