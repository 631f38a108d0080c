import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ownRecipeSchema } from '@core/own/schema';
import { DishFields } from '@/components/editor/DishFields';
import { IngredientFields } from '@/components/editor/IngredientFields';
import { PhotoField } from '@/components/editor/PhotoField';
import { StepFields } from '@/components/editor/StepFields';
import { Button, IconButton } from '@/components/ui/Button';
import { Trash2Icon } from '@/components/ui/icons';
import { Head, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Confirm } from '@/components/ui/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { goBackTo, recipePage, useGoBack } from '@/hooks/useGoBack';
import { t } from '@/i18n';

function RecipeEditor({ id }: { id: string }): ReactElement {
  const editor = useEditor(id);
  const [discarding, setDiscarding] = useState(false);
  const backToRecipe = useGoBack(recipePage(id));
  const goBack = editor.isNew ? () => goBackTo('/me/recipes') : backToRecipe;
  const save = async (): Promise<void> => {
    if (await editor.save()) goBack();
  };
  const discard = (): void => {
    editor.discard();
    goBack();
  };
  return (
    <Screen footer={<Button large label={t('save')} onPress={() => void save()} />}>
      <Head back={goBack} title={t(editor.isNew ? 'newRecipe' : 'editRecipe')} hint={t('draftKept')}>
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
