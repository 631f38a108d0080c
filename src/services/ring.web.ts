import { Asset } from 'expo-asset';

import bell from '../../assets/sounds/timer.wav';
import { RING_EVERY_MS, VIBRATION_MS } from './ring-rhythm';

export function startRinging(): () => void {
  const player = Object.assign(new Audio(Asset.fromModule(bell).uri), { loop: true });
  // After a reload a browser refuses both until the page is touched, so they are asked for again each time.
  const sound = (): void => {
    player.play().catch(() => undefined);
    if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(VIBRATION_MS);
  };
  sound();
  const interval = setInterval(sound, RING_EVERY_MS);
  return () => {
    clearInterval(interval);
    player.pause();
  };
}
