import type { ReactElement } from 'react';

import { ALLERGENS, sortTags, type Allergen } from '@core/recipe/vocabulary';
import { toggled } from '@core/toggled';
import { Choices } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Icon, type Glyph } from '@/components/ui/Icon';
import {
  BeanIcon,
  CheckIcon,
  EggIcon,
  FishIcon,
  GripIcon,
  MilkIcon,
  NutIcon,
  ShrimpIcon,
  SproutIcon,
  WheatIcon,
} from '@/components/ui/icons';
import { PeopleStepper } from '@/components/ui/PeopleStepper';
import { Section } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Settings } from '@/hooks/useSettings';
import { t } from '@/i18n';

const GLYPHS: Record<Allergen, Glyph> = {
  gluten: WheatIcon,
  nuts: NutIcon,
  peanuts: BeanIcon,
  dairy: MilkIcon,
  eggs: EggIcon,
  fish: FishIcon,
  shellfish: ShrimpIcon,
  sesame: GripIcon,
  soy: SproutIcon,
};

function AllergenTile({
  allergen,
  on,
  onPress,
}: {
  allergen: Allergen;
  on: boolean;
  onPress: () => void;
}): ReactElement {
  const tone = on ? 'danger' : 'ink';
  return (
    <Tap
      role="checkbox"
      aria-checked={on}
      className={`relative min-w-[30%] grow basis-0 items-center justify-center gap-1 rounded-2xl border px-1 py-3 ${on ? 'border-danger bg-danger-tint' : 'border-line bg-card'}`}
      onPress={onPress}
    >
      <Icon of={GLYPHS[allergen]} tone={tone} size={28} />
      <Txt center size="sm" tone={tone} strong={on}>
        {t(`allergen.${allergen}`)}
      </Txt>
      {on && (
        <Box className="absolute start-2 top-2">
          <Icon of={CheckIcon} tone="danger" size={16} />
        </Box>
      )}
    </Tap>
  );
}

interface DietFieldsProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

/** What Onboarding asks, and Settings changes later. */
export function DietFields({
  settings: { allergens, allergyMode, defaultPeople },
  onChange,
}: DietFieldsProps): ReactElement {
  return (
    <>
      <Section title={t('whichAllergens')}>
        <Box className="flex-row flex-wrap gap-2">
          {ALLERGENS.map((allergen) => (
            <AllergenTile
              key={allergen}
              allergen={allergen}
              on={allergens.includes(allergen)}
              onPress={() => onChange({ allergens: sortTags(toggled(allergens, allergen)) })}
            />
          ))}
        </Box>
        <Txt size="xs" tone="muted">
          {t('allergenMeanings')}
        </Txt>
      </Section>
      <Choices
        label={t('allergyMode')}
        options={['warn', 'hide'] as const}
        nameOf={(mode) => t(`mode.${mode}`)}
        value={allergyMode}
        onChange={(mode) => onChange({ allergyMode: mode })}
      />
      <Box className="gap-2">
        <Txt strong size="sm" tone="muted">
          {t('defaultPeople')}
        </Txt>
        <PeopleStepper crowd={false} people={defaultPeople} onChange={(count) => onChange({ defaultPeople: count })} />
      </Box>
    </>
  );
}
