import { useState, type ReactElement } from 'react';

import { slotId, type PlanSlot, type SlotKey } from '@core/plan/week';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { titleIn, useLibrary } from '@/hooks/useLibrary';
import { moveSlot, useSlot } from '@/hooks/usePlan';
import { t } from '@/i18n';

import { SlotFields } from './SlotFields';

export function MoveSheet({ slot, onClose }: { slot: PlanSlot; onClose: () => void }): ReactElement {
  const library = useLibrary();
  const [to, setTo] = useState<SlotKey>(slot);
  const taken = useSlot(slotId(to));
  const stays = slotId(to) === slotId(slot);
  const confirm = (): void => {
    onClose();
    if (!stays) moveSlot(slot, to);
  };
  const footer = (
    <>
      {taken && !stays && <Notice text={t('slotExchanged', { dish: titleIn(library, taken.recipeId) })} />}
      <Button large label={t('moveMeal')} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={t('moveNamed', { name: titleIn(library, slot.recipeId) })} footer={footer} onClose={onClose}>
      <SlotFields value={to} onChange={setTo} />
    </Sheet>
  );
}
