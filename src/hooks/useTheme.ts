import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { COLORS, type Colors, type Scheme } from '@/config/theme';

import { useSettings } from './useSettings';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** The scheme that Settings and the system ask for. The keyboard and the window behind the app follow it. */
export function useChosenScheme(): Scheme {
  const { theme } = useSettings();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].page), [scheme]);
  return scheme;
}
