// react-native-web puts up to five components behind each element, and a paint layer. These go straight to the page,
// and elements.css gives them a phone's defaults.
import './elements.css';

import type { CSSProperties, ReactElement } from 'react';

import type { BoxProps, PressProps, WordsProps } from './elements';

export function Box({ className = '', testID, style, accessible: _, ...props }: BoxProps): ReactElement {
  return <div className={`box ${className}`} data-testid={testID} style={style as CSSProperties} {...props} />;
}

export function Words({
  className = '',
  testID,
  center,
  heading,
  numberOfLines,
  maxFontSizeMultiplier: _,
  ...props
}: WordsProps): ReactElement {
  const Tag = heading ? (`h${heading}` as const) : 'span';
  return (
    <Tag
      dir="rtl"
      className={`words ${center ? 'centered' : ''} ${numberOfLines ? `lines-${numberOfLines}` : ''} ${className}`}
      data-testid={testID}
      {...props}
    />
  );
}

export function Press({ className = '', testID, onPress, ...props }: PressProps): ReactElement {
  return (
    <button type="button" className={`box ${className}`} data-testid={testID} onClick={() => onPress()} {...props} />
  );
}
