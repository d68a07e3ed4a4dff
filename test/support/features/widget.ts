export function createTestWidgetServices(_device) {
  return {};
}
