/* A phone's defaults. `:where` lets any utility class outweigh them. */
:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(button) {
  touch-action: manipulation;
}

/* A press shows as a veil. Opacity would have the browser rebuild the page's layers, as would an icon's clip. */
button[aria-disabled='true'] {
  cursor: default;
}

button.box:active:not([aria-disabled='true']) {
  background-image: linear-gradient(#8885, #8885);
}

svg.lucide {
  overflow: visible;
}

.centered {
  text-align: center;
}

.lines-1,
.lines-2 {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.lines-1 {
  white-space: nowrap;
}

.lines-2 {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* A change inside then lays out nothing outside. */
.pane {
  position: absolute;
  inset: 0;
  contain: strict;
}

.picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* As a flex container it would lay out the whole page twice at each change. */
.scroller {
  flex: 1;
  overflow: hidden auto;
  will-change: scroll-position;
}

/* A part of a page is then painted again only when it changes, and not when it is pushed down. */
.scroller:not(.list) > * > *,
.scroller:not(.list) .overflow-hidden {
  transform: translate(0);
}

.dial {
  position: absolute;
  inset: 0;
  rotate: -90deg;
}

.dial circle {
  transition: stroke-dashoffset linear;
}

@media (prefers-reduced-motion: reduce) {
  .dial circle {
    transition-property: none;
  }
}

.swipeable {
  position: relative;
  user-select: none;
}

/* A sideways swipe moves the row or turns the step's page, and must not also go back in the browser's history. */
.swipeable *,
#pager * {
  touch-action: pan-y pinch-zoom;
}

.list {
  overflow-anchor: none;
}

/* Hidden overflow can still be scrolled, and the browser would keep that up to date for each title and picture. */
.list .lines-2,
.list .overflow-hidden {
  overflow: clip;
}

/* A covered screen keeps its layout, and with it its place in a list. */
[inert] {
  visibility: hidden;
}

:where(button:focus-visible, button:active) {
  border-radius: 12px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.bg-accent-fill:focus-visible {
  outline-offset: 2px;
}
