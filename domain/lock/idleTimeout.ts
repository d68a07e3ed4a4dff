import {clampNumber} from '@/domain/geometry';

export const MIN_IDLE_SEC = 10;
export const MAX_IDLE_SEC = 600;
export const DEFAULT_IDLE_SEC = 60;
const IDLE_STEP_SEC = 10;

export function stepIdleSec(idleSec: number, direction: -1 | 1): number {
  return clampNumber(
    idleSec + direction * IDLE_STEP_SEC,
    MIN_IDLE_SEC,
    MAX_IDLE_SEC,
  );
}
