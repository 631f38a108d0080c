import { memo, type ReactElement } from 'react';

import { Box } from './elements';
import { Icon, type Glyph } from './Icon';
import { CheckIcon } from './icons';
import { steady, Tap, type TapProps } from './Tap';
import { TINTS, type Tint } from './tones';
import { Txt } from './Txt';

interface ChipProps extends TapProps {
  label: string;
  /** Tints the chip. A checkbox or radio that is on also gets a tick, so colour is never the only sign. */
  on?: boolean;
  tint?: Tint;
  icon?: Glyph;
}

export const Chip = steady(function Chip({
  label,
  on = false,
  tint = 'accent',
  icon,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const checkable = role !== 'button';
  const glyph = checkable && on ? CheckIcon : icon;
  const tone = on ? tint : 'ink';
  return (
    <Tap
      role={role}
      aria-checked={checkable ? on : undefined}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 ${on ? `border-transparent ${TINTS[tint]}` : 'border-line bg-card'}`}
      {...props}
    >
      {glyph && <Icon of={glyph} tone={tone} size={16} />}
      <Txt size="sm" tone={tone} strong={on} className="shrink">
        {label}
      </Txt>
    </Tap>
  );
});

interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (option: Value) => void;
}

/** One of a few options, under its label. */
export function Choices<Value>({ label, options, nameOf, value, onChange }: ChoicesProps<Value>): ReactElement {
  return (
    <Box className="gap-2">
      <Txt strong size="sm" tone="muted">
        {label}
      </Txt>
      <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option, position) => (
          <Chip
            key={position}
            role="radio"
            label={nameOf(option)}
            on={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Box>
    </Box>
  );
}

/** A label that is not pressed. */
export const Pill = memo(function Pill({
  label,
  tint,
  icon,
}: {
  label: string;
  tint: Tint;
  icon?: Glyph;
}): ReactElement {
  return (
    <Box className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2 py-0.5 ${TINTS[tint]}`}>
      {icon && <Icon of={icon} tone={tint} size={14} />}
      <Txt size="xs" strong tone={tint} className="shrink">
        {label}
      </Txt>
    </Box>
  );
});
