import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FileDownIcon, FileUpIcon, Trash2Icon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Screen';
import { Confirm } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useBackup } from '@/hooks/useBackup';
import { deleteAllDownloads, useDownloadTotals } from '@/hooks/useDownloads';
import { t } from '@/i18n';
import { sizeText } from '@/i18n/format';

export function DownloadsCard(): ReactElement {
  const { count, bytes } = useDownloadTotals();
  const [confirming, setConfirming] = useState(false);
  return (
    <Section title={t('downloads')}>
      <Card>
        <Txt tone="muted">
          {count === 0
            ? t('noDownloads')
            : t('storageUsed', { recipes: t('recipes', { count }), size: sizeText(bytes) })}
        </Txt>
        <Button
          kind="danger"
          icon={Trash2Icon}
          label={t('deleteDownloads')}
          disabled={count === 0}
          onPress={() => setConfirming(true)}
        />
      </Card>
      {confirming && (
        <Confirm
          title={t('deleteDownloads')}
          consequence={t('deleteDownloadsHint')}
          onConfirm={() => void deleteAllDownloads()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}

export function BackupCard(): ReactElement {
  const { busy, save, restore } = useBackup();
  return (
    <Section title={t('backup')}>
      <Card>
        <Txt size="sm" tone="muted">
          {t('backupHint')}
        </Txt>
        <Button kind="tinted" icon={FileDownIcon} label={t('saveBackup')} disabled={busy} onPress={save} />
        <Button kind="outline" icon={FileUpIcon} label={t('restoreBackup')} disabled={busy} onPress={restore} />
      </Card>
    </Section>
  );
}
