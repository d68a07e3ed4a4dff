const MAX_CLICK_DISTANCE = 10;

function isPeekOpen(): boolean {
  return document.querySelector('[data-testid="peek"]') !== null;
}

/**
 * On a phone an active gesture takes the touch from scroll views and
 * pressables. gesture-handler does neither in a browser.
 */
export function emulateGestureCapture(): void {
  let mouseDownPoint = {x: 0, y: 0};

  function preventDuringPeek(event: Event): void {
    if (event.cancelable && isPeekOpen()) {
      event.preventDefault();
    }
  }

  function recordMouseDown({x, y}: MouseEvent): void {
    mouseDownPoint = {x, y};
  }

  function stopClickAfterGesture(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(
      event.x - mouseDownPoint.x,
      event.y - mouseDownPoint.y,
    );
    if (isFromPointer && (distance > MAX_CLICK_DISTANCE || isPeekOpen())) {
      event.stopPropagation();
    }
  }

  window.addEventListener('touchmove', preventDuringPeek, {passive: false});
  window.addEventListener('contextmenu', preventDuringPeek);
  window.addEventListener('mousedown', recordMouseDown, {capture: true});
  window.addEventListener('click', stopClickAfterGesture, {capture: true});
}
