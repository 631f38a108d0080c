import { itemFacts } from '@core/shopping/list';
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
    warning: (item) => {
      const warning = warningText(itemFacts(item), settingsOf(saved).allergens);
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
