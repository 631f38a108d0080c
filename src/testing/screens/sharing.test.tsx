import { screen } from 'expo-router/testing-library';

import type { Category } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { launch, onboard, press, type } from '@/testing/app';
import { system } from '@/testing/phone';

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
