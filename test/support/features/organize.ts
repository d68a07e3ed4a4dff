export function createTestOrganizeServices(_device) {
  return {};
}
