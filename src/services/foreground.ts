import { AppState } from 'react-native';

/** Calls back each time the app returns to the front. */
export function onForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') callback();
  });
  return () => subscription.remove();
}
