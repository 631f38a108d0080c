import { memo, type ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { useAnnouncedChange } from './announce';
import { TEXT_TONES, type Tone } from './tones';

/** The last three are for bars and dials, which have no room to grow with the system's text size. */
const SIZES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
  fixed: 'text-[12px] leading-[20px]',
  bar: 'text-[17px] leading-[26px]',
  dial: 'text-[28px] leading-[40px]',
};
const CAPPED_SIZES = ['fixed', 'bar', 'dial'];

/** Browsers need `dir` on text. Phones mirror `textAlign`, so there "left" means the start of the line. */
export const RTL_PROPS = Platform.OS === 'web' ? { dir: 'rtl' } : {};
const START =
  Platform.OS === 'web' ? ({ textAlign: 'right' } as const) : ({ textAlign: 'left', writingDirection: 'rtl' } as const);
const CENTER = { ...START, textAlign: 'center' } as const;

export interface TxtProps extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  strong?: boolean;
  center?: boolean;
  heading?: 1 | 2;
}

export const Txt = memo(function Txt({
  size = 'base',
  tone = 'ink',
  strong,
  center,
  heading,
  className = '',
  style,
  ...props
}: TxtProps): ReactElement {
  return (
    <Text
      {...RTL_PROPS}
      maxFontSizeMultiplier={CAPPED_SIZES.includes(size) ? 1.2 : undefined}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={`${SIZES[size]} ${TEXT_TONES[tone]} ${strong || heading ? 'font-strong' : 'font-body'} ${className}`}
      style={[center ? CENTER : START, style]}
      {...props}
    />
  );
});

/** Text whose changes a screen reader says. */
export function LiveTxt(props: TxtProps & { children: string }): ReactElement {
  useAnnouncedChange(props.children);
  return <Txt aria-live="polite" {...props} />;
}
