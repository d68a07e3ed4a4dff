/**
 * A phone never scrolls a view with `overflow: hidden`. A browser does, to
 * reveal a focused element or for `scrollIntoView`, and leaves it shifted.
 * Horizontal offsets stay: the filmstrip scrolls such a view by itself.
 */
export function preventClippedViewScroll(): void {
  function resetScrollOffset({target}: Event): void {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  }

  window.addEventListener('scroll', resetScrollOffset, {capture: true});
}
