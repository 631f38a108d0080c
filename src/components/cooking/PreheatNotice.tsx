import type { ReactElement } from 'react';

import { preheating } from '@core/cooking/preheat';
import { onceEach } from '@core/once-each';
import type { Recipe } from '@core/recipe/schema';
import { FlameIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';

const preheatingOf = onceEach(preheating);

/** Shows on the page before the oven is needed. */
export function PreheatNotice({ recipe, page }: { recipe: Recipe; page: number }): ReactElement | null {
  const oven = preheatingOf(recipe.steps);
  if (oven?.page !== page) return null;
  return <Notice tint="info" icon={FlameIcon} text={t('preheat', { degrees: oven.degrees })} />;
}
