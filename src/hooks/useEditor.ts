import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { BLANK_DRAFT, draftOf, draftSchema, recipeFormSchema, type Draft, type RecipeValues } from '@core/own/form';
import { t } from '@/i18n';
import { recoverPhoto, takePhoto } from '@/services/photos';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';
import { saveDraft, saveOwnRecipe } from '@/store/own-recipes';

export { deleteOwnRecipe, newOwnId } from '@/store/own-recipes';

const DRAFT_DELAY_MS = 400;

export interface Editor {
  form: UseFormReturn<Draft, unknown, RecipeValues>;
  isNew: boolean;
  hasDraft: boolean;
  addPhoto: (from: 'camera' | 'gallery') => Promise<void>;
  /** Resolves to whether the recipe was valid and is stored. */
  save: () => Promise<boolean>;
  discard: () => void;
}

export function useDrafts(): Record<string, Draft> {
  return useKitchen((saved) => saved.drafts);
}

export function useEditor(id: string): Editor {
  const [{ defaultValues, isNew }] = useState(() => {
    const { drafts, recipes } = useKitchen.getState();
    return { defaultValues: drafts[id] ?? (recipes[id] ? draftOf(recipes[id]) : BLANK_DRAFT), isNew: !recipes[id] };
  });
  const form = useForm<Draft, unknown, RecipeValues>({ defaultValues, resolver: zodResolver(recipeFormSchema) });
  const hasDraft = useKitchen((saved) => id in saved.drafts);
  const pending = useRef<ReturnType<typeof setTimeout> | null>(null);

  const cancelPending = useCallback(() => {
    if (pending.current) clearTimeout(pending.current);
    pending.current = null;
  }, []);
  const keepDraft = useCallback(() => {
    cancelPending();
    // Parsing copies the values, which the form goes on changing in place.
    return saveDraft(id, draftSchema.parse(form.getValues()));
  }, [id, form, cancelPending]);

  useEffect(() => {
    let seen = JSON.stringify(form.getValues());
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const before = seen;
        seen = JSON.stringify(values);
        if (seen !== before) pending.current ??= setTimeout(() => void keepDraft(), DRAFT_DELAY_MS);
      },
    });
    return () => {
      stop();
      if (pending.current) void keepDraft();
    };
  }, [form, keepDraft]);

  useEffect(() => {
    recoverPhoto(id).then(
      (photo) => photo && form.setValue('photo', photo),
      () => say({ text: t('photoFailed'), tone: 'problem' }),
    );
  }, [id, form]);

  const addPhoto: Editor['addPhoto'] = async (from) => {
    // Android may kill the app while the camera is open.
    await keepDraft();
    const result = await takePhoto(from, id).catch(() => 'failed' as const);
    if (typeof result === 'object') {
      form.setValue('photo', result.photo);
      await keepDraft();
    } else if (result !== 'cancelled')
      say({ text: t(result === 'denied' ? 'photoDenied' : 'photoFailed'), tone: 'problem' });
  };

  const save: Editor['save'] = async () => {
    let stored = false;
    const store = async (values: RecipeValues): Promise<void> => {
      cancelPending();
      stored = await saveOwnRecipe(id, values);
      if (stored) say({ text: t('recipeSaved') });
    };
    await form.handleSubmit(store, () => say({ text: t('fixErrors'), tone: 'problem' }))();
    return stored;
  };

  const discard = (): void => {
    cancelPending();
    void saveDraft(id, null);
  };

  return { form, isNew, hasDraft, addPhoto, save, discard };
}
