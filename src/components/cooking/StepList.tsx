import { useState, type ReactElement } from 'react';

import { timerOf } from '@core/cooking/session';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { Scroll } from '@/components/ui/Scroll';
import { Sheet } from '@/components/ui/Sheet';
import { CARD } from '@/components/ui/tones';
import { stepToDoNow } from '@/hooks/useCooking';
import { t } from '@/i18n';

import { Checklist } from './Checklist';
import { DoneMark } from './DoneMark';
import { StepBody } from './StepBody';
import type { CookingViewProps } from './StepPages';

/** Every step at once, with the same marks and timers as the pages. */
export function StepList({ session, fit, flow }: CookingViewProps): ReactElement {
  const { recipe, page } = session;
  const [opened] = useState(() => ({ page, toDo: stepToDoNow(recipe.id) }));
  return (
    <Scroll key={page} startAt={page === opened.page ? opened.toDo : page}>
      {recipe.steps.map((step) => (
        <Box key={step.index} className={`px-3 pb-3 pt-1 ${CARD}`}>
          <DoneMark
            recipeId={recipe.id}
            stepIndex={step.index}
            label={t('step', { step: step.index + 1 })}
            onToggle={flow.toggleDone}
          />
          <StepBody
            compact
            recipe={recipe}
            step={step}
            ingredients={fit.ingredients}
            timer={timerOf(session, step.index)}
          />
        </Box>
      ))}
    </Scroll>
  );
}

export function ListButtons({ session, fit, flow }: CookingViewProps): ReactElement {
  const [looking, setLooking] = useState(false);
  return (
    <Box className="flex-row gap-2">
      <Button large kind="outline" className="shrink grow" label={t('ingredients')} onPress={() => setLooking(true)} />
      <Button large className="shrink grow" label={t('finish')} onPress={flow.askToFinish} />
      {looking && (
        <Sheet title={session.recipe.title} onClose={() => setLooking(false)}>
          <Checklist session={session} fit={fit} />
        </Sheet>
      )}
    </Box>
  );
}
