export function createTestEditorServices(_device) {
  return {};
}
