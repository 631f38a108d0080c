import { memo, type ComponentType, type ReactElement } from 'react';

import { useStable } from '@/hooks/useStable';

import { Press, type PressProps } from './elements';

export type TapProps = PressProps;

/** Anything that is pressed: large enough for a thumb. */
export function Tap({ role = 'button', className = '', ...props }: TapProps): ReactElement {
  return (
    <Press
      role={role}
      className={`min-h-11 min-w-11 ${props.disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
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
