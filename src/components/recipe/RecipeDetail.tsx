import { memo, useState, type ReactElement } from 'react';

import type { PlanSlot } from '@core/plan/week';
import type { Recipe } from '@core/recipe/schema';
import { AllergyBanner } from '@/components/allergy/AllergyBanner';
import { MakeItFit } from '@/components/allergy/MakeItFit';
import { StartCooking } from '@/components/cooking/StartCooking';
import { RetryNotice } from '@/components/shell/CatalogueNotice';
import { IconButton } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { ArrowRightIcon, CalendarDaysIcon, HeartIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { PeopleStepper } from '@/components/ui/PeopleStepper';
import { goBack, Screen, Section } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useCookingFor } from '@/hooks/useCooking';
import { setFavorite, useIsFavorite } from '@/hooks/useFavorites';
import { useFit } from '@/hooks/useFit';
import { putSlot, removeSlot, slotName } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useSimilarDishes } from '@/hooks/useSimilarDishes';
import { useStable } from '@/hooks/useStable';
import { t } from '@/i18n';

import { DishShelf } from './DishShelf';
import { IngredientList } from './IngredientList';
import { RecipeActions } from './RecipeActions';
import { RecipeIntro, RecipeTimes } from './RecipeIntro';
import { openRecipe } from './RecipeRow';
import { Scaled } from './Scaling';
import { StepsPreview } from './StepsPreview';
import { WhyLevel } from './WhyLevel';

interface RecipeDetailProps {
  recipe: Recipe;
  /** The count of the place that the recipe was opened from. */
  openedFor?: number;
  /** The plan slot that it was opened from, whose count the stepper then changes. */
  slot?: PlanSlot;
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

export function RecipeDetail({ recipe, openedFor, slot, retry }: RecipeDetailProps): ReactElement {
  const fit = useFit(recipe);
  const favorite = useIsFavorite(recipe.id);
  const { defaultPeople } = useSettings();
  const cookingFor = useCookingFor(recipe.id);
  const [chosen, setChosen] = useState<number>();
  const people = slot?.people ?? chosen ?? openedFor ?? cookingFor ?? defaultPeople;
  const peopleNow = useStable(() => people);
  const changePeople = (count: number): void => (slot ? putSlot({ ...slot, people: count }) : setChosen(count));
  const unplan = (planned: PlanSlot): void => {
    goBack();
    removeSlot(planned);
  };

  return (
    <Screen footer={<StartCooking recipe={recipe} people={people} />}>
      <Box className="flex-row justify-between px-4 pb-1 pt-2">
        <IconButton icon={ArrowRightIcon} label={t('back')} onPress={goBack} />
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
        {slot && (
          <Notice
            tint="info"
            icon={CalendarDaysIcon}
            text={slotName(slot)}
            action={{ label: t('removeFromPlan'), run: () => unplan(slot) }}
          />
        )}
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
          <PeopleStepper people={people} onChange={changePeople} />
          <Scaled from={recipe.baseServings} to={people}>
            <IngredientList items={fit.ingredients} />
          </Scaled>
        </Section>
        <RecipeTimes recipe={recipe} />
        <StepsPreview steps={recipe.steps} ingredients={fit.ingredients} />
        {recipe.source === 'catalog' && <WhyLevel recipe={recipe} />}
      </Scroll>
    </Screen>
  );
}
