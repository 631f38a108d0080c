import { memo, type ReactElement } from 'react';

import { useAnnouncedChange } from './announce';
import { Words, type WordsProps } from './elements';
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

export interface TxtProps extends WordsProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  strong?: boolean;
}

export const Txt = memo(function Txt({
  size = 'base',
  tone = 'ink',
  strong,
  className = '',
  ...props
}: TxtProps): ReactElement {
  return (
    <Words
      maxFontSizeMultiplier={CAPPED_SIZES.includes(size) ? 1.2 : undefined}
      className={`${SIZES[size]} ${TEXT_TONES[tone]} ${strong || props.heading ? 'font-strong' : 'font-body'} ${className}`}
      {...props}
    />
  );
});

/** Text whose changes a screen reader says. */
export function LiveTxt(props: TxtProps & { children: string }): ReactElement {
  useAnnouncedChange(props.children);
  return <Txt aria-live="polite" {...props} />;
}
