import type { ReactElement } from 'react';

import { Icon, type Glyph } from './Icon';
import { steady, Tap, type TapProps } from './Tap';
import type { Tone } from './tones';
import { Txt } from './Txt';

const KINDS = {
  primary: { box: 'bg-accent-fill', tone: 'on-accent' },
  tinted: { box: 'bg-accent-tint', tone: 'accent' },
  outline: { box: 'border border-line bg-card', tone: 'ink' },
  plain: { box: '', tone: 'accent' },
  quiet: { box: '', tone: 'muted' },
  danger: { box: 'bg-danger-tint', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface ButtonProps extends TapProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  large?: boolean;
}

export const Button = steady(function Button({
  label,
  kind = 'primary',
  icon,
  large,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <Tap
      className={`flex-row items-center justify-center gap-2 rounded-2xl px-3 ${large ? 'py-3.5' : 'py-2'} ${box} ${className}`}
      {...props}
    >
      {icon && <Icon of={icon} tone={tone} size={large ? 22 : 18} />}
      <Txt strong center tone={tone} size={large ? 'lg' : 'sm'} className="shrink">
        {label}
      </Txt>
    </Tap>
  );
});

interface IconButtonProps extends ButtonProps {
  icon: Glyph;
  tone?: Tone;
  filled?: boolean;
}

/** A round button whose label is heard and not seen. */
export const IconButton = steady(function IconButton({
  label,
  kind = 'outline',
  icon,
  large,
  tone,
  filled,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      className={`items-center justify-center rounded-full ${large ? 'h-14 w-14' : 'h-11 w-11'} ${KINDS[kind].box} ${className}`}
      {...props}
    >
      <Icon of={icon} tone={tone ?? KINDS[kind].tone} size={large ? 28 : 22} filled={filled} />
    </Tap>
  );
});
