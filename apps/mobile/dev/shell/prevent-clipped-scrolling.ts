/**
 * A browser scrolls even an `overflow: hidden` element to reveal a focused child, which would
 * leave a sheet displaced. On a phone such a view never scrolls.
 */
export function preventClippedScrolling() {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
