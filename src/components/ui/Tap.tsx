import { memo, type ComponentType, type ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { useStable } from '@/hooks/useStable';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** react-native-web gives the space bar only to buttons, but checkboxes and radios are worked by it too. */
function spaceBar(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Anything that is pressed: large enough for a thumb, and it shows the press. */
export function Tap({ role = 'button', className = '', onPress, disabled, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...(Platform.OS === 'web' && role !== 'button' && spaceBar(onPress))}
      {...props}
    />
  );
}

/** Memoises a control, whose `onPress` is usually a new function at each render of its screen. */
export function steady<Props extends TapProps>(Control: ComponentType<Props>): ComponentType<Props> {
  const Memoised = memo(Control) as ComponentType<Props>;
  return function Steady(props) {
    return <Memoised {...props} onPress={useStable(props.onPress)} />;
  };
}
