import { memo, useRef, type ReactElement } from 'react';

import type { Recipe } from '@core/recipe/schema';
import { AllergyBanner } from '@/components/allergy/AllergyBanner';
import { MakeItFit } from '@/components/allergy/MakeItFit';
import { StartCooking } from '@/components/cooking/StartCooking';
import { RetryNotice } from '@/components/shell/CatalogueNotice';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { CalendarDaysIcon, HeartIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { BackButton, Screen, Section } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { setFavorite, useIsFavorite } from '@/hooks/useFavorites';
import { useFit } from '@/hooks/useFit';
import { backToPlan } from '@/hooks/useGoBack';
import type { Origin } from '@/hooks/usePeople';
import { removeSlot, slotName, useSlot } from '@/hooks/usePlan';
import { useSimilarDishes } from '@/hooks/useSimilarDishes';
import { useStable } from '@/hooks/useStable';
import { t } from '@/i18n';

import { DishShelf } from './DishShelf';
import { Portions } from './Portions';
import { RecipeActions } from './RecipeActions';
import { RecipeIntro, RecipeTimes } from './RecipeIntro';
import { openRecipe } from './RecipeRow';
import { StepsPreview } from './StepsPreview';
import { WhyLevel } from './WhyLevel';

interface RecipeDetailProps extends Origin {
  recipe: Recipe;
  /** Set while what is shown could not be brought up to date. */
  retry?: () => void;
}

const SimilarDishes = memo(function SimilarDishes({
  recipe,
  peopleNow,
}: {
  recipe: Recipe;
  peopleNow: () => number;
}): ReactElement | null {
  const dishes = useSimilarDishes(recipe);
  return dishes.length === 0 ? null : (
    <Section title={t('similarDishes')}>
      <DishShelf dishes={dishes} onOpen={(dish) => openRecipe(dish, peopleNow())} />
    </Section>
  );
});

function SlotNotice({ slotId }: { slotId: string }): ReactElement | null {
  const slot = useSlot(slotId);
  if (!slot) return null;
  const unplan = (): void => {
    backToPlan();
    removeSlot(slot);
  };
  return (
    <Notice
      tint="info"
      icon={CalendarDaysIcon}
      text={slotName(slot)}
      action={{ label: t('removeFromPlan'), run: unplan }}
    />
  );
}

export function RecipeDetail({ recipe, openedFor, slotId, retry }: RecipeDetailProps): ReactElement {
  const people = useRef(recipe.baseServings);
  const peopleNow = useStable(() => people.current);
  const fit = useFit(recipe);
  const favorite = useIsFavorite(recipe.id);
  return (
    <Screen footer={<StartCooking recipe={recipe} slotId={slotId} peopleNow={peopleNow} />}>
      <Box className="flex-row justify-between px-4 pb-1 pt-2">
        <BackButton onPress={slotId ? backToPlan : undefined} />
        <IconButton
          role="switch"
          aria-checked={favorite}
          icon={HeartIcon}
          label={t('favorite')}
          tone={favorite ? 'accent' : 'ink'}
          filled={favorite}
          onPress={() => setFavorite(recipe.id, !favorite)}
        />
      </Box>
      <Scroll>
        {retry && <RetryNotice retry={retry} />}
        {slotId && <SlotNotice slotId={slotId} />}
        <RecipeIntro recipe={recipe} />
        <AllergyBanner fit={fit} />
        {fit.verdict === 'blocked' && recipe.source === 'catalog' && (
          <>
            <MakeItFit recipe={recipe} fit={fit} />
            <SimilarDishes recipe={recipe} peopleNow={peopleNow} />
          </>
        )}
        <RecipeActions recipe={recipe} ingredients={fit.ingredients} peopleNow={peopleNow} />
        <Section title={t('ingredients')}>
          <Portions recipe={recipe} items={fit.ingredients} openedFor={openedFor} slotId={slotId} peopleRef={people} />
        </Section>
        <RecipeTimes recipe={recipe} />
        <StepsPreview steps={recipe.steps} ingredients={fit.ingredients} />
        {recipe.source === 'catalog' && <WhyLevel recipe={recipe} />}
      </Scroll>
    </Screen>
  );
}
