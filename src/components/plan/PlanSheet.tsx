import { useState, type ReactElement } from 'react';

import { placeInWeek, slotId, type SlotKey } from '@core/plan/week';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { say } from '@/hooks/useMessage';
import { putSlot, slotName, useSlot } from '@/hooks/usePlan';
import { t } from '@/i18n';

import { SlotFields } from './SlotFields';

interface PlanSheetProps {
  recipeId: string;
  people: number;
  onClose: () => void;
}

export function PlanSheet({ recipeId, people, onClose }: PlanSheetProps): ReactElement {
  const today = useToday();
  const library = useLibrary();
  const [key, setKey] = useState<SlotKey>({ ...placeInWeek(today), meal: 'lunch' });
  const taken = useSlot(slotId(key));
  const confirm = (): void => {
    putSlot({ ...key, recipeId, people });
    onClose();
    say({ text: t('planned', { slot: slotName(key) }) });
  };
  const footer = (
    <>
      {taken && taken.recipeId !== recipeId && (
        <Notice text={t('slotTaken', { dish: titleIn(library, taken.recipeId) })} />
      )}
      <Button large label={`${t('confirmPlan')} ${t('forPeople', { count: people })}`} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={t('planTitle')} footer={footer} onClose={onClose}>
      <SlotFields value={key} onChange={setKey} />
    </Sheet>
  );
}
