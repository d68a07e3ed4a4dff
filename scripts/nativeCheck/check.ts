import {isEqual} from 'es-toolkit/predicate';
import {inspect} from 'node:util';

export type Check = {name: string; actual: unknown; expected: unknown};

export function hasPassed({actual, expected}: Check): boolean {
  return isEqual(actual, expected);
}

export function formatCheck(check: Check): string {
  if (hasPassed(check)) {
    return `pass  ${check.name}`;
  }
  return [
    `FAIL  ${check.name}`,
    `      expected: ${inspect(check.expected)}`,
    `      actual:   ${inspect(check.actual)}`,
  ].join('\n');
}
