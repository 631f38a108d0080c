import { memo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Button, IconButton } from './Button';
import { Box } from './elements';
import { Icon, type Glyph } from './Icon';
import { InfoIcon, XIcon } from './icons';
import { TINTS, type Tint } from './tones';
import { Txt } from './Txt';

interface NoticeProps {
  text: string;
  tint?: Tint;
  icon?: Glyph;
  action?: { label: string; run: () => void };
  onClose?: () => void;
}

export const Notice = memo(function Notice({
  text,
  tint = 'caution',
  icon = InfoIcon,
  action,
  onClose,
}: NoticeProps): ReactElement {
  return (
    <Box
      role="status"
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded-2xl px-3 py-1.5 ${TINTS[tint]}`}
    >
      <Box className="shrink grow basis-28 flex-row items-center gap-2 py-1">
        <Icon of={icon} tone={tint} size={20} />
        <Txt size="sm" tone={tint} className="flex-1">
          {text}
        </Txt>
      </Box>
      <Box className="max-w-full flex-row items-center">
        {action && <Button className="shrink" kind="outline" label={action.label} onPress={action.run} />}
        {onClose && <IconButton kind="quiet" icon={XIcon} label={t('close')} onPress={onClose} />}
      </Box>
    </Box>
  );
});

interface EmptyProps {
  icon: Glyph;
  title: string;
  hint?: string;
  /** Set when this is all that the screen shows. */
  heading?: 1;
  children?: ReactNode;
}

export function Empty({ icon, title, hint, heading, children }: EmptyProps): ReactElement {
  return (
    <Box className="items-center gap-3 px-8 py-10">
      <Box className="h-20 w-20 items-center justify-center rounded-full bg-accent-tint">
        <Icon of={icon} tone="accent" size={36} />
      </Box>
      <Txt strong center size="lg" heading={heading}>
        {title}
      </Txt>
      {hint && (
        <Txt center tone="muted">
          {hint}
        </Txt>
      )}
      {children}
    </Box>
  );
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator size="large" color={useColors().accent} aria-label={t('loading')} style={{ padding: 48 }} />
  );
}
