import { memo, type ReactElement } from 'react';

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
import { Screen, Section } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { setFavorite, useIsFavorite } from '@/hooks/useFavorites';
import { useFit } from '@/hooks/useFit';
import { backToPlan, useGoBack } from '@/hooks/useGoBack';
import { usePeople, type Origin } from '@/hooks/usePeople';
import { removeSlot, slotName, useSlot } from '@/hooks/usePlan';
import { useSimilarDishes } from '@/hooks/useSimilarDishes';
import { useStable } from '@/hooks/useStable';
import { t } from '@/i18n';

import { DishShelf } from './DishShelf';
import { IngredientList } from './IngredientList';
import { RecipeActions } from './RecipeActions';
import { RecipeIntro, RecipeTimes } from './RecipeIntro';
import { openRecipe } from './RecipeRow';
import { Scaled, useServings } from './Scaling';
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

function Stepper({ onChange }: { onChange: (count: number) => void }): ReactElement {
  return <PeopleStepper people={useServings().to} onChange={onChange} />;
}

interface PageProps extends Omit<RecipeDetailProps, 'openedFor'> {
  peopleNow: () => number;
  onPeople: (count: number) => void;
}

const Page = memo(function Page({ recipe, slotId, retry, peopleNow, onPeople }: PageProps): ReactElement {
  const fit = useFit(recipe);
  const goBack = useGoBack();
  const favorite = useIsFavorite(recipe.id);
  return (
    <Screen footer={<StartCooking recipe={recipe} peopleNow={peopleNow} />}>
      <Box className="flex-row justify-between px-4 pb-1 pt-2">
        <IconButton icon={ArrowRightIcon} label={t('back')} onPress={slotId ? backToPlan : goBack} />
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
          <Stepper onChange={onPeople} />
          <IngredientList items={fit.ingredients} />
        </Section>
        <RecipeTimes recipe={recipe} />
        <StepsPreview steps={recipe.steps} ingredients={fit.ingredients} />
        {recipe.source === 'catalog' && <WhyLevel recipe={recipe} />}
      </Scroll>
    </Screen>
  );
});

export function RecipeDetail({ openedFor, ...props }: RecipeDetailProps): ReactElement {
  const { recipe, slotId } = props;
  const [people, changePeople] = usePeople(recipe.id, { openedFor, slotId });
  return (
    <Scaled from={recipe.baseServings} to={people}>
      <Page {...props} peopleNow={useStable(() => people)} onPeople={useStable(changePeople)} />
    </Scaled>
  );
}
