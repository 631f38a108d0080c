import { Image } from 'expo-image';
import { useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type AccessibilityProps, type ViewStyle } from 'react-native';

/** What a phone's elements and a browser's both take. Anything more, such as `onLayout` or a ref, needs a View. */
interface ElementProps extends Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>> {
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export interface BoxProps extends ElementProps {
  style?: Pick<ViewStyle, 'backgroundColor' | 'paddingBottom' | 'width' | 'height'>;
  /** A phone's screen reader takes it as one thing. */
  accessible?: boolean;
  /** In a browser, nothing inside takes the focus. */
  inert?: boolean;
}

export interface WordsProps extends ElementProps {
  center?: boolean;
  heading?: 1 | 2;
  numberOfLines?: 1 | 2;
  maxFontSizeMultiplier?: number;
}

export interface PressProps extends ElementProps {
  disabled?: boolean;
  /** Counts both halves of a double tap, as a stepper does. Elsewhere the second is a slip. */
  repeats?: boolean;
  onPress: () => void;
}

export interface PictureProps {
  uri: string;
  hidden?: boolean;
  onError?: () => void;
}

/** Give it the class `relative` if it holds something `absolute`. */
export const Box = View as ComponentType<BoxProps>;

/** Phones mirror `textAlign`, so "left" means the start of the line. */
const START = { textAlign: 'left', writingDirection: 'rtl' } as const;
const CENTER = { ...START, textAlign: 'center' } as const;

export function Words({ center, heading, ...props }: WordsProps): ReactElement {
  return <Text role={heading && 'heading'} style={center ? CENTER : START} {...props} />;
}

const DOUBLE_TAP_MS = 300;

export function Press({ onPress, repeats, className = '', ...props }: PressProps): ReactElement {
  const pressedAt = useRef(-Infinity);
  const press = (): void => {
    if (!repeats && performance.now() - pressedAt.current < DOUBLE_TAP_MS) return;
    pressedAt.current = performance.now();
    onPress();
  };
  return <Pressable className={`active:opacity-60 ${className}`} onPress={press} {...props} />;
}

/** Takes the room that is left, whatever is inside. */
export function Pane({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1">{children}</View>;
}

/** Covers the box that it is in. */
export function Picture({ uri, hidden, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      style={[StyleSheet.absoluteFill, hidden && { opacity: 0 }]}
      onError={onError}
    />
  );
}
