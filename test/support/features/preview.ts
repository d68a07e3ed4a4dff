export function createTestPreviewServices(_device) {
  return {};
}
