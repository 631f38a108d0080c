import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import type { FittedIngredient } from '@core/allergens/fit';
import type { Recipe } from '@core/recipe/schema';
import { PlanSheet } from '@/components/plan/PlanSheet';
import { Box } from '@/components/ui/elements';
import { Icon, type Glyph } from '@/components/ui/Icon';
import {
  CalendarPlusIcon,
  CircleCheckIcon,
  DownloadIcon,
  PencilIcon,
  ShoppingBasketIcon,
  Trash2Icon,
} from '@/components/ui/icons';
import { Confirm } from '@/components/ui/Sheet';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { CARD, type Tone } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { useDownload } from '@/hooks/useDownloads';
import { deleteOwnRecipe } from '@/hooks/useEditor';
import { useGoBack } from '@/hooks/useGoBack';
import { say } from '@/hooks/useMessage';
import { shopForRecipe } from '@/hooks/useShopping';
import { t } from '@/i18n';

function Action({
  label,
  icon,
  tone = 'accent',
  ...props
}: TapProps & { label: string; icon: Glyph; tone?: Tone }): ReactElement {
  return (
    <Tap className={`grow items-center gap-0.5 px-2 py-2 ${CARD}`} {...props}>
      <Icon of={icon} tone={tone} />
      <Txt center strong size="xs">
        {label}
      </Txt>
    </Tap>
  );
}

function DownloadAction({ recipe }: { recipe: Recipe }): ReactElement {
  const { downloaded, busy, toggle } = useDownload(recipe);
  const label = t(busy ? 'downloading' : downloaded ? 'downloaded' : 'download');
  return (
    <Action
      role="switch"
      aria-checked={downloaded}
      label={label}
      icon={downloaded ? CircleCheckIcon : DownloadIcon}
      disabled={busy}
      onPress={toggle}
    />
  );
}

interface RecipeActionsProps {
  recipe: Recipe;
  ingredients: readonly FittedIngredient[];
  /** Asked at the press, so that the stepper does not redraw these. */
  peopleNow: () => number;
}

export const RecipeActions = memo(function RecipeActions({
  recipe,
  ingredients,
  peopleNow,
}: RecipeActionsProps): ReactElement {
  const [sheet, setSheet] = useState<'plan' | 'delete' | null>(null);
  const goBack = useGoBack();
  const close = (): void => setSheet(null);
  const remove = (): void => {
    goBack();
    void deleteOwnRecipe(recipe.id);
    say({ text: t('recipeDeleted') });
  };
  return (
    <Box className="flex-row flex-wrap gap-2">
      <Action
        label={t('addToShopping')}
        icon={ShoppingBasketIcon}
        onPress={() => shopForRecipe(recipe, ingredients, peopleNow())}
      />
      <Action label={t('addToPlan')} icon={CalendarPlusIcon} onPress={() => setSheet('plan')} />
      {recipe.source === 'catalog' ? (
        <DownloadAction recipe={recipe} />
      ) : (
        <>
          <Action
            label={t('edit')}
            icon={PencilIcon}
            onPress={() => router.push({ pathname: '/editor/[id]', params: { id: recipe.id } })}
          />
          <Action label={t('delete')} icon={Trash2Icon} tone="danger" onPress={() => setSheet('delete')} />
        </>
      )}
      {sheet === 'plan' && <PlanSheet recipeId={recipe.id} people={peopleNow()} onClose={close} />}
      {sheet === 'delete' && (
        <Confirm title={t('deleteRecipe')} consequence={t('deleteRecipeHint')} onConfirm={remove} onClose={close} />
      )}
    </Box>
  );
});
