import { useMutation } from '@tanstack/react-query';

import { localDate } from '@core/plan/week';
import { t } from '@/i18n';
import { handOverDocument } from '@/services/documents';
import { pickTextFile } from '@/services/pick-text-file';
import { MAX_BACKUP_BYTES, restoreBackup, writeBackup } from '@/store/backup';
import { say } from '@/store/messages';

async function saveToFile(): Promise<void> {
  try {
    const { text, photosLeftOut } = await writeBackup();
    await handOverDocument(`recipe-guide-${localDate(new Date())}.json`, text);
    if (photosLeftOut > 0) say({ text: t('photosLeftOut', { number: photosLeftOut }), tone: 'problem' });
  } catch {
    say({ text: t('backupFailed'), tone: 'problem' });
  }
}

async function restoreFromFile(): Promise<void> {
  const picked = await pickTextFile(MAX_BACKUP_BYTES);
  if (picked === 'cancelled') return;
  const result = typeof picked === 'object' ? await restoreBackup(picked.text) : picked;
  say({ text: t(`restore.${result}`), tone: result === 'restored' ? 'done' : 'problem' });
}

export function useBackup(): { busy: boolean; save: () => void; restore: () => void } {
  const { mutate, isPending } = useMutation({ mutationFn: (job: () => Promise<void>) => job(), networkMode: 'always' });
  return { busy: isPending, save: () => mutate(saveToFile), restore: () => mutate(restoreFromFile) };
}
