import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { say, useMessage } from '@/hooks/useMessage';

import { CircleCheckIcon, TriangleAlertIcon } from './icons';
import { Notice } from './Notice';

const PLACE = { paddingHorizontal: 16, paddingVertical: 8 };

/** Takes its room from the foot of a screen's content, so it covers nothing and moves nothing. */
export function PassingMessage(): ReactElement | null {
  const message = useMessage();
  if (!message) return null;

  const { text, tone, action } = message;
  const close = (): void => say(null);
  const act = (): void => {
    close();
    action?.run();
  };
  return (
    // Reanimated skips the slide when the system asks for reduced motion.
    <Animated.View key={text} entering={FadeInDown.duration(180)} style={PLACE}>
      <Notice
        text={text}
        tint={tone === 'problem' ? 'danger' : 'accent'}
        icon={tone === 'problem' ? TriangleAlertIcon : CircleCheckIcon}
        action={action && { label: action.label, run: act }}
        onClose={close}
      />
    </Animated.View>
  );
}
