import {UNLOCK_PRESS_DURATION_MS} from '@/domain/lock/lockSession';

/**
 * A browser can end a long touch with a click on whatever then lies under the
 * finger, which would close the unlock sheet at once. A phone sends none.
 */
export function preventClickAfterLongPress(): void {
  let touchStartTimeMs = 0;

  function recordTouchStart(): void {
    touchStartTimeMs = Date.now();
  }

  function preventClick(event: TouchEvent): void {
    const durationMs = Date.now() - touchStartTimeMs;
    if (event.cancelable && durationMs >= UNLOCK_PRESS_DURATION_MS) {
      event.preventDefault();
    }
  }

  window.addEventListener('pointerdown', recordTouchStart, {capture: true});
  window.addEventListener('touchend', preventClick, {capture: true});
}
