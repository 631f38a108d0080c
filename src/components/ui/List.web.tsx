import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import { Pane } from './elements';
import type { ListProps } from './List';

const SPARE_ROWS = 6;
/** More than fill any screen. Until the list is scrolled, the rest are only room. */
const FIRST_ROWS = 60;
const ROW_HEIGHT = 110;
const estimateSize = (): number => ROW_HEIGHT;

/** FlashList reuses rows out of their order, and a browser's Tab key and screen readers then skip some. */
export function List<Item>({ items, row, keyOf, header, empty, question }: ListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const [scrolled, setScrolled] = useState<{ question?: object; headHeight: number }>();
  const headHeight = scrolled?.headHeight ?? 0;
  const isScrolled = !!scrolled && scrolled.question === question;
  const count = isScrolled ? items.length : Math.min(items.length, FIRST_ROWS);
  // eslint-disable-next-line react-hooks/incompatible-library -- The app is not built with React Compiler.
  const virtualizer = useVirtualizer({
    count,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((at: number) => keyOf?.(items[at]!) ?? at, [keyOf, items]),
    estimateSize,
    scrollMargin: headHeight,
    overscan: isScrolled ? SPARE_ROWS : 0,
  });
  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) virtualizer.scrollToOffset(0);
  }, [virtualizer, question]);
  const noteScroll = (): void => {
    const now = body.current?.offsetTop ?? 0;
    if (scroller.current?.scrollTop && (!isScrolled || now !== headHeight)) setScrolled({ question, headHeight: now });
  };

  const shown = virtualizer.getVirtualItems();
  const height = virtualizer.getTotalSize() + (items.length - count) * ROW_HEIGHT;
  return (
    <Pane>
      <div
        ref={scroller}
        tabIndex={items.length === 0 ? 0 : undefined}
        className="scroller list px-4 pb-6 pt-1"
        onScroll={noteScroll}
      >
        {header}
        {items.length === 0 && empty}
        <div ref={body} style={{ height, paddingTop: shown[0] ? shown[0].start - headHeight : 0 }}>
          {shown.map(({ key, index }) => (
            <div key={key} ref={virtualizer.measureElement} data-index={index} className="box">
              {row(items[index]!)}
            </div>
          ))}
        </div>
      </div>
    </Pane>
  );
}
