import { vars } from 'nativewind';
import { useMemo, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';

export const RTL_PROPS = Platform.OS === 'web' ? { dir: 'rtl' } : {};

/** Gives the colour tokens and the direction to all inside. A browser's modal is outside the root, and needs its own. */
export function Themed(props: ViewProps): ReactElement {
  const colors = useColors();
  const tokens = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]))),
    [colors],
  );
  return <View {...RTL_PROPS} className="flex-1" style={tokens} {...props} />;
}
