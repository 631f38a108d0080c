import { router } from 'expo-router';
import { useState } from 'react';
import { create } from 'zustand';

import { readRecipe } from '@core/import/read-recipe';
import { draftOfImport } from '@core/own/form';
import { MAX_IMPORT_BYTES, type ImportError } from '@core/own/imported';
import { t } from '@/i18n';
import { pickTextFile } from '@/services/pick-text-file';
import { newOwnId, saveDraft } from '@/store/own-recipes';

/** Kept while the app runs, so that going back loses no pasted text. */
const usePasted = create<{ text: string }>(() => ({ text: '' }));
const setText = (text: string): void => usePasted.setState({ text });

export function useImport(): {
  text: string;
  setText: (text: string) => void;
  errors: ImportError[];
  importText: (text: string) => void;
  importFile: () => Promise<void>;
} {
  const [errors, setErrors] = useState<ImportError[]>([]);

  const importText = (text: string): void => {
    const result = readRecipe(text);
    if ('errors' in result) return setErrors(result.errors);
    if (text === usePasted.getState().text) setText('');
    const id = newOwnId();
    void saveDraft(id, draftOfImport(result.recipe));
    router.replace({ pathname: '/editor/[id]', params: { id } });
  };

  const importFile = async (): Promise<void> => {
    const picked = await pickTextFile(MAX_IMPORT_BYTES);
    if (typeof picked === 'object') importText(picked.text);
    else if (picked !== 'cancelled') setErrors([{ field: 'file', message: t(`file.${picked}`) }]);
  };

  return { text: usePasted((pasted) => pasted.text), setText, errors, importText, importFile };
}
