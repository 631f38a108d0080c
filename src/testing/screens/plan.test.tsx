import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal, ScrollView } from 'react-native';

import { t } from '@/i18n';
import { happen, launch, onboard, press, type, visit } from '@/testing/app';
import { turnTo } from '@/testing/cooking';
import { network, server, storage } from '@/testing/phone';
import { FATTOUSH, HUMMUS, lunch, MANDI, OWN_VALUES, ownRecipe, SOUP } from '@/testing/samples';

test('the plan scrolls to today once it is laid out, and not again', async () => {
  jest.setSystemTime(new Date(2027, 0, 13, 12));
  onboard();
  await launch('/plan');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  for (const y of [800, 860])
    fireEvent(screen.getByRole('heading', { name: /^الأربعاء/ }), 'layout', {
      nativeEvent: { layout: { y, height: 200 } },
    });
  expect(scrollTo.mock.calls).toEqual([[{ y: 800, animated: false }]]);
});

function plan(slots: ReturnType<typeof lunch>) {
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  onboard();
  for (const [id, slot] of Object.entries(slots)) storage.put('plan', id, slot);
}

test('a week that is added only in part says both what was added and what was not, and can be undone', async () => {
  plan({ ...lunch('own_a'), ...lunch(MANDI.id, 1) });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  await happen(() => network.setConnected(false));
  expect(screen.getAllByText(t('notAvailableOffline'))).toHaveLength(1);
  await press(t('shopForWeek'));
  expect(screen.getByText(t('weekIncomplete', { names: MANDI.title }))).toBeOnTheScreen();
  expect(storage.records('shopping')).toMatchObject([{ name: 'بيض', amount: 6 }]);
  await press(t('undo'));
  expect(storage.records('shopping')).toEqual([]);
  // As if for the first time, so with no question.
  await press(t('shopForWeek'));
  expect(storage.records('shopping')).toMatchObject([{ name: 'بيض', amount: 6 }]);
});

test.each([
  ['shopForChanges', 'a new meal', { shoppedFor: 4 }, 6],
  ['shopForChanges', 'a new meal and the people added to an old one', { shoppedFor: 2 }, 9],
  ['shopForWeekAgain', 'every meal', { shoppedFor: 4 }, 12],
] as const)('after a week was added, %s adds %s', async (way, _, shopped, eggs) => {
  const [[id, old]] = Object.entries(lunch('own_a'));
  plan({ [id]: { ...old, ...shopped }, ...lunch('own_a', 1) });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  expect(screen.getByText(t('listBehindPlan'))).toBeOnTheScreen();
  await press(t('updateList'));
  expect(storage.records('shopping')).toEqual([]);
  await press(t(way));
  expect(storage.records('shopping')).toMatchObject([{ name: 'بيض', amount: eggs }]);

  expect(screen.queryByText(t('listBehindPlan'))).toBeNull();
  await press(t('updateList'));
  expect(screen.getByText(t('nothingNewInWeek'))).toBeOnTheScreen();
  expect(screen.queryByText(t('shopForChanges'))).toBeNull();
});

test('a meal made smaller after all of it was bought leaves nothing to update', async () => {
  const [[id, slot]] = Object.entries(lunch('own_a'));
  plan({ [id]: { ...slot, shoppedFor: slot.people + 2 } });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  expect(screen.getByRole('button', { name: t('updateList') })).toBeOnTheScreen();
  expect(screen.queryByText(t('listBehindPlan'))).toBeNull();
});

test('the week is downloaded in one press, and a dish that fails is left to try again', async () => {
  plan({ ...lunch(MANDI.id), ...lunch(HUMMUS.id, 1), ...lunch(MANDI.id, 2), ...lunch('own_a', 3) });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  server.faultFor = ({ pathname }) => (pathname.endsWith(HUMMUS.id) ? 404 : null);
  await press(t('downloadWeek'));
  expect(storage.records('downloads')).toMatchObject([{ recipeId: MANDI.id }]);
  expect(screen.getByText(t('weekNotDownloaded', { names: HUMMUS.title }))).toBeOnTheScreen();
  server.faultFor = () => null;
  await press(t('downloadWeek'));
  expect(storage.records('downloads')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: t('downloadWeek') })).toBeNull();
});

test('a count changed while cooking reaches the slot that it is cooked for, and no other', async () => {
  const [saturday, sunday] = ['2027-01-09_0_lunch', '2027-01-09_1_lunch'];
  plan({
    [saturday]: { ...lunch(MANDI.id)[saturday], shoppedFor: 4 },
    [sunday]: { ...lunch(MANDI.id, 1)[sunday], people: 9 },
  });
  const addDiner = async () => {
    await press(new RegExp(`^${t('peopleCount')}:`));
    await press(t('morePeople'));
    await press(t('close'));
    await press(t('leaveCooking'));
  };
  await launch(`/recipe/${MANDI.id}?slot=${saturday}`);
  expect(screen.getByText(t('countOfSlot', { slot: 'الغداء يوم السبت' }))).toBeOnTheScreen();
  await press(t('startCooking'));
  await press(t('firstStep'));
  await press(t('done'), 'checkbox');
  await addDiner();
  await visit('/plan');
  await visit(`/recipe/${MANDI.id}?slot=${sunday}`);
  await press(new RegExp(`^${t('resume')}`));
  await addDiner();
  expect(storage.records('plan')).toMatchObject([{ people: 6, shoppedFor: 6 }, { people: 9 }]);
});

test('a count raised while cooking is still shopped for, if the meal’s items are unchecked', async () => {
  plan(lunch(MANDI.id));
  await launch('/plan');
  await press(t('shopForWeek'));
  await visit(`/recipe/${MANDI.id}?slot=2027-01-09_0_lunch`);
  await press(t('startCooking'));
  await press(t('firstStep'));
  await press(t('done'), 'checkbox');
  await press(new RegExp(`^${t('peopleCount')}:`));
  await press(t('morePeople'));
  expect(storage.records('plan')).toMatchObject([{ people: 5, shoppedFor: 4 }]);
});

test('the shopping list says when it is behind the plan, and is updated from there', async () => {
  const [[id, slot]] = Object.entries(lunch(MANDI.id));
  plan({ [id]: { ...slot, shoppedFor: 2 } });
  await launch(`/recipe/${MANDI.id}`);
  await press(t('addToShopping'));
  await visit('/shopping');
  expect(screen.getByText(t('listBehindPlan'))).toBeOnTheScreen();
  await press(t('updateList'));
  await press(t('shopForChanges'));
  expect(storage.records('plan')).toMatchObject([{ shoppedFor: 4 }]);
  expect(screen.queryByText(t('listBehindPlan'))).toBeNull();
});

test('a meal removed after the week was added leaves the list when that is updated, and undo brings it back', async () => {
  plan({ ...lunch('own_a'), ...lunch(MANDI.id, 1) });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  await press(t('shopForWeek'));
  const whole = storage.records('shopping');
  await press(t('removeNamed', { name: MANDI.title }));
  expect(screen.getByText(t('listBehindPlan'))).toBeOnTheScreen();
  await press(t('updateList'));
  expect(screen.getByText(t('weekChange.less', { names: MANDI.title }))).toBeOnTheScreen();
  await press(t('shopForChanges'));
  expect(storage.records('shopping')).toMatchObject([{ name: 'بيض', amount: 6 }]);
  await press(t('undo'));
  expect(storage.records('shopping')).toEqual(expect.arrayContaining(whole));
});

test.each([
  ['is not bought again', 4, undefined, [6]],
  ['is topped up for more people', 6, undefined, [3, 6]],
  ['is bought again if the dish has been cooked since', 4, '2030-01-01T00:00:00.000Z', [6, 6]],
])('what was checked for a meal that is then moved %s', async (_, people, cookedAt, eggs) => {
  plan(lunch('own_a'));
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  await press(t('shopForWeek'));
  await visit('/shopping');
  await press(/بيض/, 'checkbox');
  await visit('/plan');
  await press(t('removeNamed', { name: OWN_VALUES.title }));
  const [[id, slot]] = Object.entries(lunch('own_a', 3));
  plan({ [id]: { ...slot, people } });
  if (cookedAt) storage.put('history', 'h', { id: 'h', recipeId: 'own_a', people: 4, cookedAt });
  await launch('/plan');
  await press(t('shopForWeek'));
  expect(
    storage
      .records('shopping')
      .map(({ amount }) => amount)
      .sort(),
  ).toEqual(eggs);
});

test('what was checked and cleared still counts for an edit and for a moved meal', async () => {
  const toBuy = () => storage.records('shopping').flatMap(({ checked, amount }) => (checked ? [] : amount));
  plan(lunch('own_a', 6));
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  await press(t('shopForWeek'));
  await visit('/shopping');
  await press(/بيض/, 'checkbox');
  await press(t('clearChecked'));
  expect(screen.getByText(t('listEmpty'))).toBeOnTheScreen();

  await visit('/editor/own_a');
  await type(t('amount'), '4');
  await press(new RegExp(`^${t('save')}$`));
  expect(toBuy()).toEqual([2]);

  await launch('/plan');
  await press(t('removeNamed', { name: OWN_VALUES.title }));
  plan(lunch('own_a', 5));
  await launch('/plan');
  await press(t('updateList'));
  expect(screen.getByText(t('weekChange.moved', { names: OWN_VALUES.title }))).toBeOnTheScreen();
  await press(t('shopForChanges'));
  expect(toBuy()).toEqual([2]);
});

test('a moved meal changes places with the one there, its shopping goes along, and undo brings both back', async () => {
  const days = () => Object.fromEntries(storage.records('plan').map(({ recipeId, day }) => [recipeId, day]));
  plan({ ...lunch('own_a'), ...lunch(MANDI.id, 2) });
  storage.put('recipes', 'own_a', ownRecipe('own_a'));
  await launch('/plan');
  await press(t('shopForWeek'));
  const listed = storage.records('shopping');
  await press(t('moveNamed', { name: OWN_VALUES.title }));
  await press(/^الاثنين/, 'radio');
  expect(screen.getByText(t('slotExchanged', { dish: MANDI.title }))).toBeOnTheScreen();
  await press(t('moveMeal'));
  expect(days()).toEqual({ own_a: 2, [MANDI.id]: 0 });
  expect(screen.queryByText(t('listBehindPlan'))).toBeNull();
  await press(t('undo'));
  expect(days()).toEqual({ own_a: 0, [MANDI.id]: 2 });
  expect(storage.records('shopping')).toEqual(listed);
});

test('a meal moved to the next week while it is cooked is marked there', async () => {
  plan(lunch(MANDI.id));
  await launch(`/recipe/${MANDI.id}?slot=2027-01-09_0_lunch`);
  await press(t('startCooking'));
  await press(t('firstStep'));
  await visit('/plan');
  await press(t('moveNamed', { name: MANDI.title }));
  await press(t('nextWeek'), 'button', within(screen.UNSAFE_getByType(Modal)));
  await press(t('moveMeal'));
  await visit(`/cook/${MANDI.id}`);
  await turnTo(MANDI.steps.length);
  await press(t('finish'));
  expect(storage.records('plan')).toMatchObject([{ weekStart: '2027-01-16', day: 0, cooked: true }]);
});

test('adding the week says so when one of its dishes was added from its own page', async () => {
  plan(lunch(MANDI.id));
  await launch(`/recipe/${MANDI.id}`);
  await press(t('addToShopping'));
  await visit('/plan');
  await press(t('shopForWeek'));
  expect(screen.getByText(t('addedAgain'))).toBeOnTheScreen();
});

test.each([
  ['lunch', MANDI],
  ['dinner', FATTOUSH],
])('the picker for %s leads with its own kind of dish', async (meal, dish) => {
  plan({});
  server.catalogue.publish([], [SOUP.id]);
  await launch(`/choose?weekStart=2027-01-09&day=0&meal=${meal}`);
  expect(screen.getAllByTestId('recipe-row')[0]).toHaveTextContent(new RegExp(`^${dish.title}`));
});

test('a meal cooked a day early is marked and not shopped for, until that is undone', async () => {
  const sunday = '2027-01-09_1_lunch';
  const [[saturday, bought]] = Object.entries(lunch(MANDI.id));
  plan({ [saturday]: { ...bought, shoppedFor: 4 }, ...lunch(MANDI.id, 1) });
  await launch(`/recipe/${MANDI.id}?slot=${sunday}`);
  await press(t('startCooking'));
  await press(t('firstStep'));
  await turnTo(MANDI.steps.length);
  await press(t('finish'));
  await visit('/plan');
  expect(storage.records('plan').map(({ cooked }) => cooked)).toEqual([undefined, true]);
  expect(screen.getByText(t('mealCooked'))).toBeOnTheScreen();
  expect(screen.queryByText(t('listBehindPlan'))).toBeNull();
  await press(t('undo'));
  expect(screen.queryByText(t('mealCooked'))).toBeNull();
  expect(screen.getByText(t('listBehindPlan'))).toBeOnTheScreen();
});
