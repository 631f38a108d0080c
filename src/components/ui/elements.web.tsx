// react-native-web puts up to five components behind each element, and a paint layer. These go straight to the page,
// and elements.css gives them a phone's defaults.
import './elements.css';

import { useEffect, useRef, type CSSProperties, type MouseEvent, type ReactElement, type ReactNode } from 'react';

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

/** `aria-disabled`, because a `disabled` button drops the keyboard's focus, as when the stepper reaches its end. */
export function Press({ className = '', testID, onPress, repeats, disabled, ...props }: PressProps): ReactElement {
  const press = ({ detail, currentTarget }: MouseEvent): void => {
    if (disabled) return;
    // The second half of a double tap may also land on what the first uncovered.
    if (detail === 2 && !(repeats && currentTarget === lastPressed)) return;
    lastPressed = currentTarget;
    onPress();
  };
  return (
    <button
      type="button"
      aria-disabled={disabled}
      className={`box ${className}`}
      data-testid={testID}
      onClick={press}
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

export function Picture({ uri, hidden, onError }: PictureProps): ReactElement {
  const image = useRef<HTMLImageElement>(null);
  useEffect(() => {
    const shown = image.current!;
    // A browser goes on fetching a removed picture, and after a long scroll those in view would wait for thousands.
    return () => {
      if (!shown.complete && !shown.isConnected) shown.removeAttribute('src');
    };
  }, []);
  return (
    <img
      ref={image}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      className={hidden ? 'picture invisible' : 'picture'}
      onError={onError}
    />
  );
}
