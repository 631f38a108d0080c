import { useIsFocused } from 'expo-router';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/i18n';

import { IconButton } from './Button';
import { Box, Pane } from './elements';
import { ArrowRightIcon } from './icons';
import { PassingMessage } from './PassingMessage';
import { Txt } from './Txt';

/** How far down the window the screens begin, which the keyboard's padding must know. */
export const TopOffset = createContext(0);

/** Whether the tab bar lies under the screen, and keeps clear of the home bar for it. */
export const AboveTabBar = createContext(false);

interface ScreenProps {
  children: ReactNode;
  /** Stays in view under the content, clear of the home bar and the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactElement {
  const insets = useContext(SafeAreaInsetsContext);
  const paddingBottom = useContext(AboveTabBar) ? 0 : insets?.bottom;
  // A browser keeps a covered screen in the page, where its controls would still take the keyboard's focus.
  const covered = !useIsFocused();
  return (
    <Pane>
      <Box className="flex-1 bg-page" inert={covered} style={{ paddingBottom }}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useContext(TopOffset)} style={{ flex: 1 }}>
          <Box className="w-full max-w-2xl flex-1 self-center">
            {children}
            {!covered && <PassingMessage />}
            {footer && <Box className="gap-2 border-t border-line px-4 py-3">{footer}</Box>}
          </Box>
        </KeyboardAvoidingView>
      </Box>
    </Pane>
  );
}

/** Leads back the way the cook came, unless `onPress` is given. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const goBack = useGoBack();
  return <IconButton icon={ArrowRightIcon} label={t('back')} onPress={onPress ?? goBack} />;
}

interface HeadProps {
  title: string;
  hint?: string;
  /** Shows the way back, which a function replaces. */
  back?: true | (() => void);
  /** Buttons at the end of the line. */
  children?: ReactNode;
}

export function Head({ title, hint, back, children }: HeadProps): ReactElement {
  return (
    <Box className="flex-row items-center gap-3 px-4 pb-2 pt-3">
      {back && <BackButton onPress={back === true ? undefined : back} />}
      <Box className="flex-1">
        <Txt heading={1} size={back ? 'xl' : '3xl'} maxFontSizeMultiplier={1.4}>
          {title}
        </Txt>
        {hint && (
          <Txt size="sm" tone="muted">
            {hint}
          </Txt>
        )}
      </Box>
      {children}
    </Box>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Box className="gap-2">
      <Box className="flex-row items-center justify-between gap-2">
        <Txt heading={2} size="lg" className="shrink">
          {title}
        </Txt>
        {action}
      </Box>
      {children}
    </Box>
  );
}

/** A row that scrolls sideways to the screen's edges. FlashList draws such rows blank or reversed from the right. */
export function Shelf({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <Box className="flex-row gap-2.5 px-4 py-0.5">{children}</Box>
    </ScrollView>
  );
}
