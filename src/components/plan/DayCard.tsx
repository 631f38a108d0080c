import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MEALS, slotId, type PlanSlot, type SlotKey } from '@core/plan/week';
import { DishBadges } from '@/components/allergy/DishBadges';
import { Thumbnail } from '@/components/recipe/RecipeRow';
import { IconButton } from '@/components/ui/Button';
import { Rows } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { ArrowUpDownIcon, CheckIcon, PlusIcon, XIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary, useOutOfReachNote } from '@/hooks/useLibrary';
import { removeSlot, slotName, useSlot } from '@/hooks/usePlan';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';

import { MoveSheet } from './MoveSheet';

function EmptySlot({ slot }: { slot: SlotKey }): ReactElement {
  return (
    <Tap
      aria-label={t('addNamed', { name: slotName(slot) })}
      className="flex-row items-center justify-between px-4"
      onPress={() => router.push({ pathname: '/choose', params: slot })}
    >
      <Txt size="sm" tone="muted">
        {t(`meal.${slot.meal}`)}
      </Txt>
      <Icon of={PlusIcon} tone="accent" size={20} />
    </Tap>
  );
}

function FilledSlot({ slot }: { slot: PlanSlot }): ReactElement {
  const library = useLibrary();
  const dish = library.byId.get(slot.recipeId);
  const name = titleIn(library, slot.recipeId);
  const note = useOutOfReachNote(slot.recipeId);
  const [moving, setMoving] = useState(false);
  return (
    <Box className="flex-row items-center pe-1">
      <Tap
        className="flex-1 flex-row items-center gap-3 p-2.5"
        onPress={() => router.push({ pathname: '/recipe/[id]', params: { id: slot.recipeId, slot: slotId(slot) } })}
      >
        {dish && <Thumbnail dish={dish} className="h-14 w-14 rounded-xl" />}
        <Box className="flex-1">
          <Txt size="xs" tone="muted">
            {`${t(`meal.${slot.meal}`)} ${t('forPeople', { count: slot.people })}`}
          </Txt>
          <Txt strong>{name}</Txt>
          {note && (
            <Txt size="xs" tone="muted">
              {note}
            </Txt>
          )}
          {slot.cooked && <Pill tint="info" icon={CheckIcon} label={t('mealCooked')} />}
          {dish && <DishBadges dish={dish} />}
        </Box>
      </Tap>
      <Box>
        <IconButton kind="quiet" icon={XIcon} label={t('removeNamed', { name })} onPress={() => removeSlot(slot)} />
        {!slot.cooked && (
          <IconButton
            kind="quiet"
            icon={ArrowUpDownIcon}
            label={t('moveNamed', { name })}
            onPress={() => setMoving(true)}
          />
        )}
      </Box>
      {moving && <MoveSheet slot={slot} onClose={() => setMoving(false)} />}
    </Box>
  );
}

function Slot(place: SlotKey): ReactElement {
  const slot = useSlot(slotId(place));
  return slot ? <FilledSlot slot={slot} /> : <EmptySlot slot={place} />;
}

interface DayCardProps extends Omit<SlotKey, 'meal'> {
  date: string;
  isToday: boolean;
}

export function DayCard({ weekStart, day, date, isToday }: DayCardProps): ReactElement {
  return (
    <Section title={dateText(date, 'day')} action={isToday && <Pill tint="accent" label={t('today')} />}>
      <Rows>
        {MEALS.map((meal) => (
          <Slot key={meal} weekStart={weekStart} day={day} meal={meal} />
        ))}
      </Rows>
    </Section>
  );
}
