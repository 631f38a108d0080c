import { router } from 'expo-router';
import { useState } from 'react';

import { readRecipe } from '@core/import/read-recipe';
import { draftOfImport } from '@core/own/form';
import { MAX_IMPORT_BYTES, type ImportError } from '@core/own/imported';
import { t } from '@/i18n';
import { pickTextFile } from '@/services/pick-text-file';
import { commit, useKitchen } from '@/store/kitchen';
import { newOwnId, saveDraft } from '@/store/own-recipes';

const PASTED_ID = 'import';
/** Far longer than a recipe, and far shorter than a row of storage. */
const MAX_KEPT_LENGTH = 100_000;

export function useImport(): {
  text: string;
  setText: (text: string) => void;
  errors: ImportError[];
  importText: (text: string) => void;
  importFile: () => Promise<void>;
} {
  const [errors, setErrors] = useState<ImportError[]>([]);
  const [text, showText] = useState(() => useKitchen.getState().pasted[PASTED_ID] ?? '');
  const setText = (next: string): void => {
    showText(next);
    void commit({ pasted: { [PASTED_ID]: next && next.length <= MAX_KEPT_LENGTH ? next : null } });
  };

  const importText = (source: string): void => {
    const result = readRecipe(source);
    if ('errors' in result) return setErrors(result.errors);
    if (source === text) setText('');
    const id = newOwnId();
    void saveDraft(id, draftOfImport(result.recipe));
    router.replace({ pathname: '/editor/[id]', params: { id } });
  };

  const importFile = async (): Promise<void> => {
    const picked = await pickTextFile(MAX_IMPORT_BYTES);
    if (typeof picked === 'object') importText(picked.text);
    else if (picked !== 'cancelled') setErrors([{ field: 'file', message: t(`file.${picked}`) }]);
  };

  return { text, setText, errors, importText, importFile };
}
