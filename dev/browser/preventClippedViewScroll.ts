/** react-native-web adds this method to the element of a `ScrollView`. */
function isScrollView(element: Element): boolean {
  return 'getScrollableNode' in element;
}

/**
 * A phone never scrolls a view with `overflow: hidden`. A browser does, and
 * leaves it shifted: to reveal a focused element, and for the `scrollIntoView`
 * that Playwright calls before it retries a tap on a covered element.
 */
export function preventClippedViewScroll(): void {
  function resetScrollOffset({target}: Event): void {
    if (target instanceof HTMLDivElement && !isScrollView(target)) {
      target.scrollTo(0, 0);
    }
  }

  window.addEventListener('scroll', resetScrollOffset, {capture: true});
}
