import {act, fireEvent, screen} from 'expo-router/testing-library';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createRawAsset} from '@/test/support/createAsset';
import {advanceTime, renderApp} from '@/test/support/renderApp';

/** Longer than a transition, and than the debounce of library changes. */
export const SETTLE_DURATION_MS = 350;

/** One record per character, newest first and a minute apart. */
export function createRecords(assetIds, overridesById = {}) {
  return [...assetIds].map((id, index) =>
    createRawAsset({
      id,
      date: new Date(2026, 5, 26, 7, 42 - index),
      ...overridesById[id],
    }),
  );
}

/** Opens a link to `assetId` in a library of A, B, C and D by default. */
export async function renderPreview(assetId, options = {}) {
  const result = await renderApp({
    url: `/preview?assetId=${encodeURIComponent(assetId)}`,
    assets: createRecords('ABCD'),
    ...options,
  });
  await advanceTime(SETTLE_DURATION_MS);
  return result;
}

/** The other pages are hidden from accessibility queries. */
export function getCurrentAssetId() {
  return screen.queryByTestId(/^page-/)?.props.testID.replace('page-', '');
}

export async function runAccessibilityAction(element, actionName) {
  await fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime(SETTLE_DURATION_MS);
}

export async function runPageAction(actionName) {
  await runAccessibilityAction(screen.getByTestId(/^page-/), actionName);
}

export async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(SETTLE_DURATION_MS);
}
