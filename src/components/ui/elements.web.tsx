// react-native-web puts up to five components behind each element, and a paint layer. These go straight to the page,
// and elements.css gives them a phone's defaults.
import './elements.css';

import type { CSSProperties, MouseEvent, ReactElement, ReactNode } from 'react';

import type { BoxProps, PictureProps, PressProps, WordsProps } from './elements';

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

let lastPressed: Element | undefined;

/** The second half of a double tap must not press what the first half uncovered. */
function isStray({ detail, currentTarget }: MouseEvent): boolean {
  const stray = detail === 2 && currentTarget !== lastPressed;
  lastPressed = currentTarget;
  return stray;
}

export function Press({ className = '', testID, onPress, ...props }: PressProps): ReactElement {
  return (
    <button
      type="button"
      className={`box ${className}`}
      data-testid={testID}
      onClick={(event) => isStray(event) || onPress()}
      {...props}
    />
  );
}

export function Pane({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="box relative flex-1">
      <div className="box pane">{children}</div>
    </div>
  );
}

export function Picture({ uri, onError }: PictureProps): ReactElement {
  return <img src={uri} alt="" decoding="async" draggable={false} className="picture" onError={onError} />;
}
