export function createTestLockServices(_device) {
  return {};
}
