import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { ARC, CIRCUMFERENCE, DIAL_MOVE_MS, DIAL_SIZE, TRACK } from './dial-shape';

const Arc = Animated.createAnimatedComponent(Circle);

/** A ring filled to `share`, from the top, behind whatever else its box holds. */
export function Dial({ share }: { share: number }): ReactElement {
  const { accent, line } = useColors();
  const drawn = useSharedValue(share);
  useEffect(() => drawn.set(withTiming(share, { duration: DIAL_MOVE_MS, easing: Easing.linear })), [drawn, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - drawn.get()) }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Circle {...TRACK} stroke={line} />
        <Arc {...ARC} stroke={accent} animatedProps={arc} />
      </Svg>
    </View>
  );
}
