import { memo, useState, type ReactElement } from 'react';

import { blockingFoods } from '@core/allergens/findings';
import type { Summary } from '@core/recipe/schema';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Confirm } from '@/components/ui/Sheet';
import { changeSettings, useDeclaredAllergens } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';
import { warningText } from '@/i18n/warning';

/** Why hide mode leaves out the dish that a search most likely meant, with a way to change the mode. */
export const WhyHidden = memo(function WhyHidden({ dish }: { dish: Summary }): ReactElement {
  const declared = useDeclaredAllergens();
  const [asking, setAsking] = useState(false);
  const foods = blockingFoods(dish, declared);
  const reason = [warningText(dish, declared), foods.length > 0 && `(${listText(foods)})`].filter(Boolean).join(' ');
  return (
    <>
      <Notice
        icon={TriangleAlertIcon}
        text={t('bestHidden', { reason })}
        action={{ label: t('showHidden'), run: () => setAsking(true) }}
      />
      {asking && (
        <Confirm
          title={t('showHiddenTitle')}
          consequence={t('showHiddenHint')}
          action={t('mode.warn')}
          onConfirm={() => changeSettings({ allergyMode: 'warn' })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
