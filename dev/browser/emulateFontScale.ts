import {MAX_FONT_SCALE} from '@/constants/theme';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

/** Multiplies every font size and line height, as the system's text size does. */
export function emulateFontScale({state}: FakeDevice): void {
  function applyFontScale(): void {
    const fontScale = Math.min(state.getState().fontScale, MAX_FONT_SCALE);
    document
      .getElementById('root')
      ?.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  }

  applyFontScale();
  state.subscribe(applyFontScale);
}
