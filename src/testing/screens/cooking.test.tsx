import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { choiceOf } from '@core/allergens/fit';
import { t } from '@/i18n';
import { back, happen, launch, onboard, pass, pathname, press, visit } from '@/testing/app';
import { cook, startTimer, stepShown, timerStrip, turnTo } from '@/testing/cooking';
import { network, storage, system, tray } from '@/testing/phone';
import { componentsRedrawn } from '@/testing/redraws';
import { HUMMUS, MANDI, SOUP, withFirstStep } from '@/testing/samples';

test('a step uses 2 tbsp for 4; cooking for 8, its page shows 4 tbsp, and 180° and 20 minutes stay', async () => {
  const text = 'يُدهن الدجاج بالزيت ويُشوى على 180° مدة 20 دقيقة.';
  await cook(withFirstStep(MANDI, { text, ingredientIds: ['i2'], timerSeconds: 1200 }), 8);
  expect(within(screen.getByTestId('ingredient')).getByText('4 ملاعق كبيرة')).toBeOnTheScreen();
  expect(screen.getByText(/180°.* 20 دقيقة/)).toBeOnTheScreen();
  expect(screen.getByText('20:00')).toBeOnTheScreen();
});

const pagerSays = (event: string, nativeEvent: object) =>
  happen(() => fireEvent(screen.getByTestId('pager'), event, { nativeEvent }));

test('a swipe turns the page, and a screen reader is told', async () => {
  await cook(SOUP);
  await pagerSays('pageScrollStateChanged', { pageScrollState: 'dragging' });
  await pagerSays('pageSelected', { position: 2 });
  expect(stepShown()).toBe(2);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    t('stepOf', { step: 2, total: 3 }),
    { queue: true },
  );
});

test("the pager's late reports of pages already left are not swipes", async () => {
  await cook(SOUP);
  await turnTo(3);
  for (const position of [1, 2, 3]) {
    await pagerSays('pageSelected', { position });
    expect(stepShown()).toBe(3);
  }
  await pagerSays('pageSelected', { position: 2 });
  expect(stepShown()).toBe(2);
});

test('after a kill, with no network, the same step, marks, people and timers come back', async () => {
  await cook(SOUP, 7);
  await press(t('done'), 'checkbox');
  await turnTo(2);
  await startTimer();

  network.isConnected = false;
  await launch();
  await press(t('resumeDish', { dish: SOUP.title }));
  expect(stepShown()).toBe(2);
  expect(screen.getByLabelText(t('progress', { done: 1, total: 3 }))).toBeOnTheScreen();
  expect(screen.getByLabelText(`${t('peopleCount')}: 7`)).toBeOnTheScreen();
  expect(timerStrip().getByText('28:00')).toBeOnTheScreen();
});

test('finishing asks first while a timer runs, then cancels it and writes one History entry', async () => {
  await cook(SOUP);
  await startTimer();
  await turnTo(3);
  await press(t('done'), 'checkbox');
  expect(storage.records('history')).toEqual([]);
  await press(t('finishAnyway'));
  expect(pathname()).toBe(`/recipe/${SOUP.id}`);
  expect(storage.records('history')).toMatchObject([{ recipeId: SOUP.id, people: 4 }]);
  expect(tray.cancelled).toHaveLength(1);
  expect(tray.scheduled()).toEqual([]);
});

test('the screen stays awake only while Cooking Mode is in front', async () => {
  await cook(SOUP);
  const awake = [system.awakeTags.size];
  for (const move of [() => visit(`/recipe/${HUMMUS.id}`), back, () => press(t('leaveCooking'))]) {
    await move();
    awake.push(system.awakeTags.size);
  }
  expect(awake).toEqual([1, 0, 1, 0]);
});

test('a step’s timer is started from above the step, once', async () => {
  await cook(withFirstStep(MANDI, { timerSeconds: 1200 }));
  const offer = t('startTimerFor', { time: '20 دقيقة' });
  await press(offer);
  expect(timerStrip().getByText('20:00')).toBeOnTheScreen();
  expect(tray.scheduled()).toHaveLength(1);
  expect(screen.queryByText(offer)).toBeNull();
});

test('a tick redraws its own mark and the progress bar, and nothing else', async () => {
  await cook(SOUP);
  await press(t('done'), 'checkbox');
  await press(t('next'));
  expect(await componentsRedrawn(() => press(t('done'), 'checkbox'))).toEqual(['DoneMark', 'Progress']);
});

test('changing the count redraws the stepper and the amounts, and the page goes on with the new count', async () => {
  onboard({ defaultPeople: 2 });
  await launch(`/recipe/${SOUP.id}`);
  expect(await componentsRedrawn(() => press(t('morePeople')))).toEqual(['Portions']);
  await press(t('startCooking'));
  expect(storage.records('sessions')).toMatchObject([{ people: 3 }]);
});

test('a recipe keeps its people count for the rest of the day', async () => {
  onboard({ defaultPeople: 2 });
  await launch(`/recipe/${SOUP.id}`);
  await press(t('morePeople'));
  await pass(1000);
  await launch(`/recipe/${SOUP.id}`);
  expect(screen.getByText(t('people', { count: 3 }))).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 24 * 3600_000);
  await launch(`/recipe/${SOUP.id}`);
  expect(screen.getByText(t('people', { count: 2 }))).toBeOnTheScreen();
});

test('a step says so when all of its ingredients are left out', async () => {
  const nuts = MANDI.ingredients.filter(({ allergenTags }) => allergenTags.includes('nuts'));
  storage.put(
    'choices',
    MANDI.id,
    nuts.map((item) => choiceOf(item, null)),
  );
  await cook(withFirstStep(MANDI, { text: 'نحمّص اللوز.', ingredientIds: nuts.map(({ id }) => id) }), 4, ['nuts']);
  expect(screen.getByText(t('nothingLeftInStep'))).toBeOnTheScreen();
  await turnTo(2);
  expect(screen.queryByText(t('nothingLeftInStep'))).toBeNull();
});

test('a count changed while cooking is the one on the recipe’s page, also after a restart', async () => {
  await cook(SOUP, 3);
  await press(`${t('peopleCount')}: 3`);
  await press(t('morePeople'));
  await press(t('close'));
  await press(t('leaveCooking'));
  expect(screen.getByText(t('people', { count: 4 }))).toBeOnTheScreen();
  await launch(`/recipe/${SOUP.id}`);
  expect(screen.getByText(t('people', { count: 4 }))).toBeOnTheScreen();
});

test('the page before the oven is needed says to light it', async () => {
  const steps = SOUP.steps.map((step) =>
    step.index === 1 ? { ...step, text: 'نخبزه في فرن مسخّن على 190 درجة' } : step,
  );
  await cook({ ...SOUP, steps });
  expect(screen.getByText(t('preheat', { degrees: 190 }))).toBeOnTheScreen();
});

test('a baking step says that a small batch may be done sooner', async () => {
  await cook(withFirstStep(MANDI, { techniques: ['bake'] }), 1);
  const note = t('farBelowBase', { forPeople: t('forPeople', { count: MANDI.baseServings }) });
  expect(screen.getByText(note)).toBeOnTheScreen();
});
