import { useState, type ReactElement } from 'react';

import { wholeField } from '@core/quantity/typed';
import { MAX_PEOPLE } from '@core/recipe/vocabulary';
import { t } from '@/i18n';
import { leftToRight } from '@/i18n/format';

import { IconButton } from './Button';
import { Chip } from './Chip';
import { Box } from './elements';
import { Field } from './Field';
import { MinusIcon, PlusIcon } from './icons';
import { LiveTxt } from './Txt';

const STEPPER_MAX = 10;
const crowdSchema = wholeField(STEPPER_MAX + 1, MAX_PEOPLE, t('crowdError'));

interface PeopleStepperProps {
  people: number;
  onChange: (people: number) => void;
  /** Offers 11 to 50 as well. */
  crowd?: boolean;
}

export function PeopleStepper({ people, onChange, crowd = true }: PeopleStepperProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const step = (next: number): void => {
    setTyped(null);
    onChange(next);
  };
  const type = (text: string): void => {
    setTyped(text);
    const { data } = crowdSchema.safeParse(text);
    if (data) onChange(data);
  };
  const inCrowd = people > STEPPER_MAX;
  return (
    <Box className="gap-2">
      <Box role="group" aria-label={t('peopleCount')} className="flex-row items-center gap-2">
        <Box className="flex-1 flex-row items-center rounded-full border border-line bg-card p-1">
          <IconButton
            repeats
            kind="tinted"
            icon={PlusIcon}
            label={t('morePeople')}
            disabled={people >= (inCrowd ? MAX_PEOPLE : STEPPER_MAX)}
            onPress={() => step(people + 1)}
          />
          <LiveTxt strong center size="lg" className="flex-1">
            {t('people', { count: people })}
          </LiveTxt>
          <IconButton
            repeats
            kind="tinted"
            icon={MinusIcon}
            label={t('fewerPeople')}
            disabled={people <= 1}
            onPress={() => step(people - 1)}
          />
        </Box>
        {crowd && (
          <Chip
            label={leftToRight('10+')}
            aria-label={t('overTen')}
            on={inCrowd || typed !== null}
            onPress={() => setTyped(typed === null ? (inCrowd ? String(people) : '') : null)}
          />
        )}
      </Box>
      {typed !== null && (
        <Field
          autoFocus
          label={t('crowdField')}
          inputMode="numeric"
          value={typed}
          onChangeText={type}
          error={typed ? crowdSchema.safeParse(typed).error?.issues[0]?.message : undefined}
        />
      )}
    </Box>
  );
}
