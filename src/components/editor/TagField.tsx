import { useState, type ReactElement } from 'react';

import type { TagChanges } from '@core/own/schema';
import { changesFor, readOwnIngredient, type Named } from '@core/own/tags';
import { ALLERGENS } from '@core/recipe/vocabulary';
import { toggled } from '@core/toggled';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip, Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CircleQuestionMarkIcon, PencilIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

interface TagFieldProps {
  ingredient: Named;
  onChange: (tags: TagChanges) => void;
}

/** The allergens read from an ingredient's name as it is typed, and the way to correct or confirm them. */
export function TagField({ ingredient, onChange }: TagFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { allergenTags, dependsOnBrand, recognised, unchecked } = readOwnIngredient(ingredient);
  const { name, tags } = ingredient;
  return (
    <>
      <Tap testID="ingredient-tags" className="flex-row items-center gap-2" onPress={() => setOpen(true)}>
        <Box className="flex-1 flex-row flex-wrap items-center gap-1.5">
          {allergenTags.map((tag) => (
            <Pill
              key={tag}
              tint="danger"
              icon={TriangleAlertIcon}
              label={t(dependsOnBrand.includes(tag) ? 'badgeMayContain' : 'badgeContains', {
                names: t(`allergen.${tag}`),
              })}
            />
          ))}
          {unchecked && <Pill tint="caution" icon={CircleQuestionMarkIcon} label={t('unknownIngredient')} />}
          {!unchecked && allergenTags.length === 0 && <Pill tint="muted" label={t('noAllergens')} />}
        </Box>
        <Icon of={PencilIcon} tone="muted" size={18} />
      </Tap>
      {open && (
        <Sheet title={`${t('allergens')}: ${name}`} onClose={() => setOpen(false)}>
          <Box className="flex-row flex-wrap gap-2">
            {ALLERGENS.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                tint="danger"
                label={t(`allergen.${tag}`)}
                on={allergenTags.includes(tag)}
                onPress={() => onChange(changesFor(ingredient, toggled(allergenTags, tag)))}
              />
            ))}
          </Box>
          {!recognised && (
            <Checkbox checked={tags.confirmed} onPress={() => onChange({ ...tags, confirmed: !tags.confirmed })}>
              <Txt className="flex-1">{t('confirmIngredient')}</Txt>
            </Checkbox>
          )}
        </Sheet>
      )}
    </>
  );
}
