import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ownRecipeSchema } from '@core/own/schema';
import { DishFields } from '@/components/editor/DishFields';
import { IngredientFields } from '@/components/editor/IngredientFields';
import { PhotoField } from '@/components/editor/PhotoField';
import { StepFields } from '@/components/editor/StepFields';
import { Button, IconButton } from '@/components/ui/Button';
import { Trash2Icon } from '@/components/ui/icons';
import { goBack, Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Confirm } from '@/components/ui/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { t } from '@/i18n';

function RecipeEditor({ id }: { id: string }): ReactElement {
  const editor = useEditor(id);
  const [discarding, setDiscarding] = useState(false);
  // Opened from its address, the Editor has only Home behind it.
  const [direct] = useState(() => !router.canGoBack());
  const save = async (): Promise<void> => {
    if (!(await editor.save())) return;
    if (editor.isNew) router.dismissTo('/me/recipes', { withAnchor: true });
    else if (direct) router.replace({ pathname: '/recipe/[id]', params: { id } });
    else goBack();
  };
  const discard = (): void => {
    editor.discard();
    goBack();
  };
  return (
    <Screen footer={<Button large label={t('save')} onPress={() => void save()} />}>
      <Head back title={t(editor.isNew ? 'newRecipe' : 'editRecipe')} hint={t('draftKept')}>
        {editor.hasDraft && (
          <IconButton icon={Trash2Icon} label={t('discardDraft')} onPress={() => setDiscarding(true)} />
        )}
      </Head>
      <Scroll>
        <PhotoField editor={editor} />
        <DishFields form={editor.form} />
        <IngredientFields form={editor.form} />
        <StepFields form={editor.form} />
      </Scroll>
      {discarding && (
        <Confirm
          title={t('discardDraft')}
          consequence={t('discardDraftHint')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export default function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return ownRecipeSchema.shape.id.safeParse(id).success ? (
    <RecipeEditor key={id} id={id} />
  ) : (
    <Redirect href="/me/recipes" />
  );
}
