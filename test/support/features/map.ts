export function createTestMapServices(_device) {
  return {};
}
