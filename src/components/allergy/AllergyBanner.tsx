import { memo, type ReactElement, type ReactNode } from 'react';

import type { Finding } from '@core/allergens/findings';
import type { Standing } from '@core/allergens/standing';
import { sortTags } from '@core/recipe/vocabulary';
import { Box } from '@/components/ui/elements';
import { IconTile, type Glyph } from '@/components/ui/Icon';
import { CircleQuestionMarkIcon, ListChecksIcon, ReplaceIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { TINTS, type Tint } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';
import { allergensText, listText } from '@/i18n/format';
import { changeText } from '@/i18n/warning';

const quoted = (words: readonly string[]): string => listText(words.map((word) => `«${word}»`));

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

function FindingLines({ finding, mended }: { finding: Finding; mended: boolean }): ReactElement {
  const { allergen, contains, dependsOnBrand, changed, mentioned } = finding;
  const sources = [
    ...(contains.length > 0 ? [t('foundIn', { names: listText(contains) })] : []),
    ...(dependsOnBrand.length > 0 ? [t('dependsOnBrand', { names: listText(dependsOnBrand) })] : []),
    ...(mentioned.length > 0 ? [t('mentioned', { names: quoted(mentioned) })] : []),
  ];
  const changes = t('yourChanges', { changes: [...new Set(changed.map(changeText))].join('؛ ') });
  const named = sources.length > 0 ? sources : [t('foundElsewhere')];
  const lines = mended
    ? [changes, t('noSourceLeft')]
    : changed.length > 0
      ? [changes, t('stillWarned'), ...named]
      : named;
  return (
    <Box className="flex-row flex-wrap items-start gap-x-2">
      <Box className="rounded-full bg-card px-3">
        <Txt strong size="sm" tone={mended ? 'info' : 'danger'}>
          {t(`allergen.${allergen}`)}
        </Txt>
      </Box>
      <Txt size="sm" className="shrink grow basis-40">
        {lines.join('\n')}
      </Txt>
    </Box>
  );
}

/** Stays whatever swaps were taken, and then names them. Nothing for a cook with no allergies. */
export const AllergyBanner = memo(function AllergyBanner({
  fit: { declared, nothingLeft, findings, verdict, ingredients, unknownWords, mended },
}: {
  fit: Standing;
}): ReactElement | null {
  if (declared.length === 0) return null;
  const unknown = ingredients.filter(({ original }) => original.unchecked).map(({ original }) => original.name);
  const unknownText = [
    ...(unknown.length > 0 ? [t('uncheckedNames', { names: listText(unknown) })] : []),
    ...(unknownWords.length > 0 ? [t('uncheckedWords', { names: quoted(unknownWords) })] : []),
  ].join('\n');
  if (verdict === 'blocked') {
    const look = nothingLeft
      ? ({ tint: 'info', icon: ReplaceIcon, title: t('mendedFor', { names: allergensText(mended) }) } as const)
      : ({ tint: 'danger', icon: TriangleAlertIcon, title: t('allergyWarning') } as const);
    return (
      <Panel {...look}>
        {findings.map((finding) => (
          <FindingLines key={finding.allergen} finding={finding} mended={mended.includes(finding.allergen)} />
        ))}
        {unknownText !== '' && <Txt size="sm">{unknownText}</Txt>}
      </Panel>
    );
  }
  return verdict === 'unchecked' ? (
    <Panel tint="caution" icon={CircleQuestionMarkIcon} title={t('uncheckedTitle')}>
      <Txt size="sm">{unknownText || t('uncheckedTags')}</Txt>
    </Panel>
  ) : (
    <Panel tint="accent" icon={ListChecksIcon} title={t('noneFound')}>
      <Txt size="sm">{t('checkedFor', { names: allergensText(sortTags(declared)) })}</Txt>
    </Panel>
  );
});
