import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: 'index' };

export default function MeLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
