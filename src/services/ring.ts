import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import bell from '../../assets/sounds/timer.wav';
import { RING_EVERY_MS, VIBRATION_MS } from './ring-rhythm';

/** Rings and vibrates, in silent mode too, until the returned function is called. */
export function startRinging(): () => void {
  const player = createAudioPlayer(bell);
  player.loop = true;
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
  const sound = (): void => {
    Vibration.vibrate(VIBRATION_MS);
    try {
      // Asked again each time, since a phone call may have stopped it.
      if (!player.playing) player.play();
    } catch {
      // iOS refuses the audio session during a call.
    }
  };
  sound();
  const interval = setInterval(sound, RING_EVERY_MS);
  return () => {
    clearInterval(interval);
    player.pause();
    // `remove` only unlists it, and would leave the native player to the garbage collector.
    player.release();
  };
}
