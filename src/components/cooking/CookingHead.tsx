import { useState, type ReactElement } from 'react';

import { CHECKLIST_PAGE, stepToDo, turnedTo, type Cooking } from '@core/cooking/session';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { ArrowRightIcon, GalleryHorizontalIcon, ListChecksIcon, UsersIcon } from '@/components/ui/icons';
import { PeopleStepper } from '@/components/ui/PeopleStepper';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { LiveTxt, Txt } from '@/components/ui/Txt';
import { changeSession, useDoneSteps } from '@/hooks/useCooking';
import { useLeaveCooking } from '@/hooks/useLeaveCooking';
import { changeCookingFor } from '@/hooks/usePeople';
import { t } from '@/i18n';

function Progress({ session: { recipe, page, view } }: { session: Cooking }): ReactElement {
  const doneSteps = useDoneSteps(recipe.id);
  const total = recipe.steps.length;
  const look = (index: number): string =>
    `${index === page && view === 'pages' ? 'h-2.5' : 'h-1.5'} ${doneSteps.includes(index) ? 'bg-accent' : index === page && view === 'pages' ? 'bg-edge' : 'bg-line'}`;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={t('progress', { done: doneSteps.length, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={doneSteps.length}
      className="h-2.5 flex-row items-center gap-1"
    >
      {recipe.steps.map(({ index }) => (
        <Box key={index} className={`flex-1 rounded-full ${look(index)}`} />
      ))}
    </Box>
  );
}

function placeText({ page, view, recipe }: Cooking): string {
  if (page === CHECKLIST_PAGE) return t('beforeStarting');
  return view === 'list' ? t('allSteps') : t('stepOf', { step: page + 1, total: recipe.steps.length });
}

export function CookingHead({ session }: { session: Cooking }): ReactElement {
  const { recipeId, recipe, people, page, view } = session;
  const [adjusting, setAdjusting] = useState(false);
  const inList = view === 'list' && page !== CHECKLIST_PAGE;
  const leave = useLeaveCooking(recipeId);
  return (
    <>
      <Box className="flex-row items-center gap-2">
        <IconButton icon={ArrowRightIcon} label={t('leaveCooking')} onPress={leave} />
        <Box className="flex-1">
          <Txt size="fixed" tone="muted" numberOfLines={1}>
            {recipe.title}
          </Txt>
          <LiveTxt heading={1} size="bar">
            {placeText(session)}
          </LiveTxt>
        </Box>
        <Tap
          aria-label={`${t('peopleCount')}: ${people}`}
          className="flex-row items-center justify-center gap-1 rounded-full border border-line bg-card px-2.5"
          onPress={() => setAdjusting(true)}
        >
          <Icon of={UsersIcon} size={18} />
          <Txt strong size="bar">
            {people}
          </Txt>
        </Tap>
        <IconButton
          icon={inList ? GalleryHorizontalIcon : ListChecksIcon}
          label={t(inList ? 'oneStep' : 'allSteps')}
          onPress={() =>
            changeSession(recipeId, (now) => ({ view: inList ? 'pages' : 'list', ...turnedTo(now, stepToDo(now)) }))
          }
        />
      </Box>
      <Progress session={session} />
      {adjusting && (
        <Sheet title={t('peopleCount')} onClose={() => setAdjusting(false)}>
          <PeopleStepper people={people} onChange={(count) => changeCookingFor(recipeId, count)} />
        </Sheet>
      )}
    </>
  );
}
