import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { clockText, type Timer } from '@core/cooking/timer';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import { useColors } from '@/hooks/useTheme';
import { useSecondsLeft } from '@/hooks/useTimers';
import { t } from '@/i18n';

const SIZE = 136;
const STROKE = 9;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;
const Arc = Animated.createAnimatedComponent(Circle);

/** The only part of a timer's card that redraws as it ticks. */
export function TimerRing({ timer }: { timer: Timer }): ReactElement {
  const { accent, line } = useColors();
  const left = useSecondsLeft(timer);
  const share = Math.min(1, left / timer.totalSec);
  const drawn = useSharedValue(share);
  useEffect(() => drawn.set(withTiming(share, { duration: 400, easing: Easing.linear })), [drawn, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - drawn.get()) }));
  const state = left === 0 ? t('timerOver') : timer.state === 'paused' && t('timerPaused');
  return (
    <Box role="timer" className="relative items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={line} />
          <Arc {...CIRCLE} stroke={accent} strokeDasharray={LENGTH} strokeLinecap="round" animatedProps={arc} />
        </Svg>
      </View>
      <Txt strong center size="dial">
        {clockText(left)}
      </Txt>
      {state && (
        <Txt center size="fixed" tone="muted">
          {state}
        </Txt>
      )}
    </Box>
  );
}
