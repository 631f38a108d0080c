import { useMutation } from '@tanstack/react-query';

import type { Recipe } from '@core/recipe/schema';
import { t } from '@/i18n';
import { deleteDownload, downloadRecipe } from '@/store/downloads';
import { useKitchen } from '@/store/kitchen';
import { say } from '@/store/messages';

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

export function useDownloadTotals(): { count: number; bytes: number } {
  const downloads = Object.values(useKitchen((saved) => saved.downloads));
  return { count: downloads.length, bytes: downloads.reduce((sum, { bytes }) => sum + bytes, 0) };
}
