/** Changes `isOnline`, `failingCalls`, `stalledCalls` and the like at run time. */
export function setDeviceState(page, state) {
  return page.evaluate(
    nextState => window.fakeDevice.state.setState(nextState),
    state,
  );
}
