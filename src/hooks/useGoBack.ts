import { router, useNavigation, type Href } from 'expo-router';
import { useState } from 'react';

export function goBack(): void {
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

/**
 * For a screen with several ways in: back the way the cook came, or to `parent` if it was opened from its address. Call
 * it in the screen's first render, before the router has put Home behind it.
 */
export function useGoBack(parent: Href): () => void {
  const navigation = useNavigation();
  const [direct] = useState(() => !router.canGoBack());
  return () => {
    if (!navigation.isFocused()) return;
    if (direct) goBackTo(parent);
    else goBack();
  };
}
