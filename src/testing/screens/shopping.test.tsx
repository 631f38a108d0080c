import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { Category } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { happen, launch, onboard, press, type, visit } from '@/testing/app';
import { storage, system } from '@/testing/phone';
import { componentsRedrawn } from '@/testing/redraws';
import { SOUP } from '@/testing/samples';

const SHARED = [t('shoppingTitle'), '', 'خضار وفواكه:', '• طماطم', '', 'مخبوزات:', '• خبز']
  .map((line) => line && `\u200f${line}`)
  .join('\n');

async function add(name: string, category: Category) {
  await press(t('addItem'));
  await type(t('itemName'), name);
  await press(t(`category.${category}`), 'radio');
  await press(t('save'));
}

beforeEach(async () => {
  onboard();
  await launch('/shopping');
  await add('خبز', 'bakery');
  await add('حليب', 'dairy');
  await add('طماطم', 'produce');
  await press(/حليب/, 'checkbox');
});

test('check 7, share: the sheet opens with grouped text, without the checked items', async () => {
  await press(t('share'));
  expect(system.sharedTexts).toEqual([SHARED]);
});

test('whoever gets the list gets its allergen warnings, for the declared allergens alone', async () => {
  onboard({ allergens: ['gluten'] });
  await launch('/shopping');
  await add('مكعب مرق', 'pantry');
  expect(
    screen.getByText(t('itemAddedWith', { name: 'مكعب مرق', warning: 'قد يحتوي على الغلوتين' })),
  ).toBeOnTheScreen();
  await add('لوز', 'pantry');
  expect(screen.getByText(t('itemAdded', { name: 'لوز' }))).toBeOnTheScreen();
  await press(t('share'));
  expect(system.sharedTexts[0]!.match(/• .*/g)).toEqual([
    '• طماطم',
    '• خبز (الصنف يحتوي على الغلوتين)',
    '• لوز',
    '• مكعب مرق (الصنف قد يحتوي على الغلوتين)',
  ]);
});

test('adding a dish that is on the list already says so', async () => {
  await visit(`/recipe/${SOUP.id}`);
  await press(t('addToShopping'));
  expect(screen.getByText(t('addedToShopping'))).toBeOnTheScreen();
  const once = storage.records('shopping');
  await press(t('addToShopping'));
  expect(screen.getByText(t('addedAgain'))).toBeOnTheScreen();
  await press(t('undo'));
  expect(storage.records('shopping')).toEqual(once);
});

test('WhatsApp gets the same text, and a phone without it is told what to do', async () => {
  await press(t('whatsApp'));
  expect(system.opened).toEqual([`whatsapp://send?text=${encodeURIComponent(SHARED)}`]);

  system.hasWhatsApp = false;
  await press(t('whatsApp'));
  expect(screen.getByText(t('noWhatsApp'))).toBeOnTheScreen();
});

test('a row that is swiped open is deleted, and can be brought back', async () => {
  const row = screen.getAllByTestId('shopping-item').find((each) => within(each).queryByText('خبز'))!;
  await happen(() => fireEvent(within(row).getByText('خبز'), 'swipeableOpen'));
  expect(storage.records('shopping')).toHaveLength(2);
  await press(t('undo'));
  expect(screen.getByRole('checkbox', { name: /خبز/ })).not.toBeChecked();
});

test('checking an item redraws its own row and the count, and not the list', async () => {
  expect(await componentsRedrawn(() => press(/خبز/, 'checkbox'))).toEqual(['ItemCard', 'ShoppingHead']);
});

test('a double tap checks an item once', async () => {
  const row = screen.getByRole('checkbox', { name: /خبز/ });
  await happen(() => fireEvent.press(row));
  await happen(() => fireEvent.press(row));
  expect(screen.getByRole('checkbox', { name: /خبز/ })).toBeChecked();
});
