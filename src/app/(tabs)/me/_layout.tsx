import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/shell/stack-options';

export const unstable_settings = { anchor: 'index' };

export default function MeLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
