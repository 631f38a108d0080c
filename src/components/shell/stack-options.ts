import { Platform } from 'react-native';

/**
 * A browser's stack takes a covered screen out of the layout, unless the next is transparent. Its list would measure
 * every row as flat, and draw them all.
 */
export const STACK_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;
