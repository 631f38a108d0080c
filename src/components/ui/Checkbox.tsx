import type { ReactElement, ReactNode } from 'react';

import { Box } from './elements';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { Tap, type TapProps } from './Tap';

interface CheckboxProps extends TapProps {
  checked: boolean;
  children?: ReactNode;
}

export function Checkbox({ checked, children, className = '', ...props }: CheckboxProps): ReactElement {
  return (
    <Tap role="checkbox" aria-checked={checked} className={`flex-row items-center gap-3 ${className}`} {...props}>
      <Box
        className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${checked ? 'border-accent-fill bg-accent-fill' : 'border-edge bg-card'}`}
      >
        {/* Always there, so that a tick lays nothing out. */}
        <Box className={checked ? '' : 'invisible'}>
          <Icon of={CheckIcon} tone="on-accent" size={18} />
        </Box>
      </Box>
      {children}
    </Tap>
  );
}
