export function createTestImportServices(_device) {
  return {};
}
