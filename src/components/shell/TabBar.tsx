import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { StoveDock } from '@/components/cooking/StoveDock';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CalendarDaysIcon, HouseIcon, SearchIcon, ShoppingBasketIcon, UserRoundIcon } from '@/components/ui/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

export const TABS = [
  { name: 'index', icon: HouseIcon },
  { name: 'search', icon: SearchIcon },
  { name: 'plan', icon: CalendarDaysIcon },
  { name: 'shopping', icon: ShoppingBasketIcon },
  { name: 'me', icon: UserRoundIcon },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const open = (name: string): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    if (!navigation.emit({ type: 'tabPress', target, canPreventDefault: true }).defaultPrevented)
      navigation.navigate(name);
  };
  return (
    <Box inert={!useIsFocused()} className="w-full max-w-2xl self-center">
      <StoveDock />
      <Box
        role="tablist"
        className="flex-row rounded-t-2xl border border-b-0 border-line bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const tone = active ? 'accent' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              className="h-[70px] flex-1 items-center justify-center gap-0.5"
              onPress={() => open(name)}
            >
              <Icon of={icon} tone={tone} size={24} />
              <Txt size="fixed" center tone={tone} strong={active}>
                {t(`tab.${name}`)}
              </Txt>
            </Tap>
          );
        })}
      </Box>
    </Box>
  );
}
