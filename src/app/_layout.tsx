import '../global.css';

import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Crashed } from '@/components/shell/Crashed';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Frame } from '@/components/shell/Frame';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { Themed } from '@/components/ui/Themed';
import { useSettings } from '@/hooks/useSettings';
import { persistOptions, queryClient, useStartup } from '@/hooks/useStartup';
import { SchemeContext, useChosenScheme, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

export const ErrorBoundary = Crashed;

export const unstable_settings = {
  // A link straight to a recipe still has Home behind it.
  anchor: '(tabs)',
  // A screen crashes alone, so the navigator that leads home and the ringing of timers outlive it.
  screenErrorBoundary: Crashed,
};

const FONTS = { PlexArabic: IBMPlexSansArabic_400Regular, PlexArabicSemiBold: IBMPlexSansArabic_600SemiBold };

function Screens(): ReactElement {
  const { onboarded } = useSettings();
  const { page } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);
  return (
    <ThemeProvider value={theme}>
      <LocaleProvider direction="rtl">
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={onboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="recipe/[id]" />
            <Stack.Screen name="cook/[id]" dangerouslySingular options={{ gestureEnabled: false }} />
            <Stack.Screen name="editor/[id]" />
            <Stack.Screen name="import" />
            <Stack.Screen name="choose" />
          </Stack.Protected>
          <Stack.Protected guard={!onboarded}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}

/** No screen exists until the saved allergies have been read. */
export default function RootLayout(): ReactElement | null {
  const { phase, retry } = useStartup();
  const scheme = useChosenScheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const loading = phase === 'loading' || !(fontsLoaded || fontError);
  useEffect(() => {
    if (!loading) void hideAsync();
  }, [loading]);
  if (loading) return null;

  return (
    <GestureHandlerRootView>
      <SchemeContext.Provider value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {phase === 'ready' ? (
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <Themed>
              <Frame>
                <Screens />
              </Frame>
            </Themed>
          </PersistQueryClientProvider>
        ) : (
          <DeadEnd title={t(`storage.${phase}`)} hint={t('storageUntouched')} way={t('retry')} onWay={retry} />
        )}
      </SchemeContext.Provider>
    </GestureHandlerRootView>
  );
}
