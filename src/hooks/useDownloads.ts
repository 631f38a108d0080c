import { useMutation } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { isOwnId } from '@core/own/schema';
import type { Recipe } from '@core/recipe/schema';
import { t } from '@/i18n';
import { listText } from '@/i18n/format';
import { obtainRecipe } from '@/store/catalogue';
import { deleteDownload, downloadRecipe } from '@/store/downloads';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';

import { titleIn, useLibrary, useOnline } from './useLibrary';
import { slotsOfWeek } from './usePlan';

export { deleteAllDownloads } from '@/store/downloads';

export function useDownload(recipe: Recipe): { downloaded: boolean; busy: boolean; toggle: () => void } {
  const download = useKitchen((saved) => saved.downloads[recipe.id]);
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      await (download ? deleteDownload(download) : downloadRecipe(recipe));
      say({ text: t(download ? 'downloadRemoved' : 'downloadDone') });
    },
    onError: () => say({ text: t('downloadFailed'), tone: 'problem' }),
  });
  return { downloaded: !!download, busy: isPending, toggle: () => mutate() };
}

/** Undefined when every dish of the week is on the device, or none can be fetched now. */
export function useWeekDownload(weekStart: string): { busy: boolean; download: () => void } | undefined {
  const library = useLibrary();
  const online = useOnline();
  const missing = useKitchen(
    useShallow((saved) =>
      [...new Set(slotsOfWeek(weekStart, saved).map(({ recipeId }) => recipeId))].filter(
        (id) => !isOwnId(id) && !saved.downloads[id] && library.byId.has(id),
      ),
    ),
  );
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const outcomes = await Promise.allSettled(missing.map(downloadById));
      const failed = missing.filter((_, position) => outcomes[position]?.status === 'rejected');
      const names = listText(failed.map((id) => titleIn(library, id)));
      say(names ? { text: t('weekNotDownloaded', { names }), tone: 'problem' } : { text: t('weekDownloaded') });
    },
  });
  return online && missing.length > 0 ? { busy: isPending, download: () => mutate() } : undefined;
}

async function downloadById(recipeId: string): Promise<void> {
  const recipe = await obtainRecipe(recipeId);
  if (!recipe) throw new Error(`${recipeId} could not be fetched`);
  await downloadRecipe(recipe);
}

export function useDownloadTotals(): { count: number; bytes: number } {
  const downloads = Object.values(useKitchen((saved) => saved.downloads));
  return { count: downloads.length, bytes: downloads.reduce((sum, { bytes }) => sum + bytes, 0) };
}
