import { useMutation } from '@tanstack/react-query';

import { localDate } from '@core/plan/week';
import { t } from '@/i18n';
import { handOverDocument } from '@/services/documents';
import { pickTextFile } from '@/services/pick-text-file';
import { backupText, MAX_BACKUP_BYTES, restoreBackup } from '@/store/backup';
import { say } from '@/store/messages';

async function saveToFile(): Promise<void> {
  try {
    await handOverDocument(`recipe-guide-${localDate(new Date())}.json`, await backupText());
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

export function useBackup(): { saving: boolean; save: () => void; restore: () => void } {
  const { mutate, isPending } = useMutation({ mutationFn: saveToFile, networkMode: 'always' });
  return { saving: isPending, save: () => mutate(), restore: () => void restoreFromFile() };
}
