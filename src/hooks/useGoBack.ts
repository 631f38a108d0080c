import { router, useNavigation, type Href } from 'expo-router';

import { useStable } from './useStable';

export function recipePage(id: string, people?: number): Href {
  return { pathname: '/recipe/[id]', params: { id, people } };
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** For a screen with one way in. After a reload, only Home lies behind it. */
export function goBackTo(parent: Href): void {
  router.dismissTo(parent, { withAnchor: true });
}

export function backToPlan(): void {
  goBackTo('/plan');
}

let tabsShown = false;

export function noteTabsShown(): void {
  tabsShown = true;
}

/** Where the cook was among the tabs before a reload. Only a browser remembers. */
function lastTab(): Href {
  const { navigation } = globalThis;
  const earlier = navigation?.entries().slice(0, navigation.currentEntry?.index) ?? [];
  const paths = earlier.flatMap(({ url }) => (url ? new URL(url).pathname : []));
  return (paths.reverse().find((path) => /^\/($|search|plan|shopping|me\b)/.test(path)) ?? '/') as Href;
}

/** For a screen with several ways in: back the way the cook came, or after a reload or a link, to `parent`. */
export function useGoBack(parent?: Href): () => void {
  const navigation = useNavigation();
  return useStable(() => {
    if (!navigation.isFocused()) return;
    if (tabsShown || (navigation.getState()?.index ?? 0) > 1) goBack();
    else goBackTo(parent ?? lastTab());
  });
}
