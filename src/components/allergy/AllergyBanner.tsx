import { memo, type ReactElement, type ReactNode } from 'react';

import type { Finding } from '@core/allergens/findings';
import type { FittedIngredient } from '@core/allergens/fit';
import { sortTags } from '@core/recipe/vocabulary';
import { Box } from '@/components/ui/elements';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { CircleQuestionMarkIcon, ListChecksIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { TINTS, type Tint } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import type { Fit } from '@/hooks/useFit';
import { t } from '@/i18n';
import { allergensText, listText } from '@/i18n/format';

export function changeText({ original: { name }, used }: FittedIngredient): string {
  return used ? t('swapped', { swap: used.name, name }) : t('omitted', { name });
}

function Panel({
  tint,
  icon,
  title,
  children,
}: {
  tint: Tint;
  icon: Glyph;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Box testID="allergy-banner" className={`gap-2 rounded-2xl p-3 ${TINTS[tint]}`}>
      <Box className="flex-row items-center gap-3">
        <IconTile round of={icon} tint={tint} />
        <Txt heading={2} tone={tint} className="flex-1">
          {title}
        </Txt>
      </Box>
      {children}
      <Txt size="xs" tone="muted">
        {t('labelsAdvice')}
      </Txt>
    </Box>
  );
}

function FindingLines({ allergen, contains, dependsOnBrand, changed, mentioned }: Finding): ReactElement {
  const sources = [
    ...(contains.length > 0 ? [t('foundIn', { names: listText(contains) })] : []),
    ...(dependsOnBrand.length > 0 ? [t('dependsOnBrand', { names: listText(dependsOnBrand) })] : []),
    ...(mentioned.length > 0 ? [t('mentioned', { names: listText(mentioned.map((word) => `«${word}»`)) })] : []),
  ];
  const changes = t('yourChanges', { changes: [...new Set(changed.map(changeText))].join('؛ ') });
  const lines = changed.length > 0 ? [changes, ...(sources.length > 0 ? [t('stillWarned')] : []), ...sources] : sources;
  return (
    <Box className="flex-row flex-wrap items-start gap-x-2">
      <Box className="rounded-full bg-card px-3">
        <Txt strong size="sm" tone="danger">
          {t(`allergen.${allergen}`)}
        </Txt>
      </Box>
      <Txt size="sm" className="shrink grow basis-40">
        {lines.join('\n') || t('foundElsewhere')}
      </Txt>
    </Box>
  );
}

/** Stays whatever swaps were taken, and then names them. Nothing for a cook with no allergies. */
export const AllergyBanner = memo(function AllergyBanner({
  fit: { declared, findings, verdict, ingredients },
}: {
  fit: Fit;
}): ReactElement | null {
  if (declared.length === 0) return null;
  const unknown = ingredients.filter(({ original }) => original.unchecked).map(({ original }) => original.name);
  const unknownText = unknown.length > 0 ? t('uncheckedNames', { names: listText(unknown) }) : undefined;
  if (verdict === 'blocked') {
    return (
      <Panel tint="danger" icon={TriangleAlertIcon} title={t('allergyWarning')}>
        {findings.map((finding) => (
          <FindingLines key={finding.allergen} {...finding} />
        ))}
        {unknownText && <Txt size="sm">{unknownText}</Txt>}
      </Panel>
    );
  }
  return verdict === 'unchecked' ? (
    <Panel tint="caution" icon={CircleQuestionMarkIcon} title={t('uncheckedTitle')}>
      <Txt size="sm">{unknownText ?? t('uncheckedTags')}</Txt>
    </Panel>
  ) : (
    <Panel tint="accent" icon={ListChecksIcon} title={t('noneFound')}>
      <Txt size="sm">{t('checkedFor', { names: allergensText(sortTags(declared)) })}</Txt>
    </Panel>
  );
});
