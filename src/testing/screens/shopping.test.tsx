import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { Category } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { happen, launch, onboard, press, type } from '@/testing/app';
import { storage, system } from '@/testing/phone';
import { componentsRedrawn } from '@/testing/redraws';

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
