import { foodFacts } from '@core/allergens/verdict';
import { foodById } from '@core/foods/dictionary';
import { shareText } from '@core/shopping/share-text';
import { t } from '@/i18n';
import { warningText } from '@/i18n/warning';
import { sendToWhatsApp, shareMessage } from '@/services/share';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { settingsOf } from '@/store/settings';

/** With the rows' warnings, since whoever gets it is the one who reads the labels. */
function listMessage(): string {
  const saved = useKitchen.getState();
  return shareText(Object.values(saved.shopping), {
    title: t('shoppingTitle'),
    heading: (category) => t(`category.${category}`),
    warning: ({ foodId }) => {
      const food = foodId && foodById(foodId);
      const warning = food && warningText(foodFacts(food), settingsOf(saved).allergens);
      return warning ? t('itemWarning', { warning }) : '';
    },
  });
}

export async function shareList(via: 'whatsapp' | 'sheet'): Promise<void> {
  const message = listMessage();
  try {
    if (via === 'whatsapp') await sendToWhatsApp(message);
    else if ((await shareMessage(message)) === 'copied') say({ text: t('copied') });
  } catch {
    say({ text: t(via === 'whatsapp' ? 'noWhatsApp' : 'shareFailed'), tone: 'problem' });
  }
}
