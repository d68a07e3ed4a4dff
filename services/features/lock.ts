export type LockServices = object;
