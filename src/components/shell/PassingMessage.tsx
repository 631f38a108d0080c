import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Box } from '@/components/ui/elements';
import { CircleCheckIcon, TriangleAlertIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { say, useMessage } from '@/hooks/useMessage';

const PLACE = {
  position: 'absolute',
  // Under the buttons of a screen's head.
  top: 76,
  width: '100%',
  maxWidth: 672,
  alignSelf: 'center',
  paddingHorizontal: 16,
} as const;

export function PassingMessage(): ReactElement | null {
  const message = useMessage();
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
  if (!message) return null;

  const { text, tone, action } = message;
  const close = (): void => say(null);
  const act = (): void => {
    close();
    action?.run();
  };
  return (
    // Reanimated skips the slide when the system asks for reduced motion.
    <Animated.View key={text} entering={FadeInUp.duration(180)} style={PLACE}>
      <Box className="rounded-2xl bg-card shadow-lg">
        <Notice
          text={text}
          tint={tone === 'problem' ? 'danger' : 'accent'}
          icon={tone === 'problem' ? TriangleAlertIcon : CircleCheckIcon}
          action={action && { label: action.label, run: act }}
          onClose={close}
        />
      </Box>
    </Animated.View>
  );
}
