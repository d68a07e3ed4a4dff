const MAX_PHONE_WIDTH = 500;

export function isDesktopWindow(): boolean {
  return (
    window.parent === window &&
    matchMedia('(pointer: fine)').matches &&
    window.innerWidth > MAX_PHONE_WIDTH
  );
}

/** An iframe gives the app a window of its own, at the size of a phone. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Vitrine';
  frame.src = location.href;
  document.body.className = 'desktop';
  document.body.replaceChildren(frame);
}
