import {mapValues} from 'es-toolkit/object';

const ADAPTER_NAMES = [
  'albumLibrary',
  'assetVerifier',
  'importDirectory',
  'keyValueStorage',
  'photoLibrary',
  'photoPermission',
];

/**
 * Returns services whose first call that satisfies `isTarget` rejects, after
 * taking effect if `hasEffect`. With `isKill`, no later call has any effect.
 */
export function injectFault(
  services,
  {isTarget, hasEffect = false, isKill = false},
) {
  let callCount = 0;
  let hasFailed = false;

  function wrapMethod(method, methodName) {
    return async (...methodArguments) => {
      if (hasFailed && isKill) {
        throw new Error(`Process killed before methodName=${methodName}`);
      }
      if (hasFailed || !isTarget({methodName, callIndex: callCount++})) {
        return method(...methodArguments);
      }
      hasFailed = true;
      if (hasEffect) {
        await method(...methodArguments);
      }
      throw new Error(`Injected failure in methodName=${methodName}`);
    };
  }

  return mapValues(services, (service, serviceName) =>
    ADAPTER_NAMES.includes(serviceName)
      ? mapValues(service, (member, memberName) =>
          typeof member === 'function'
            ? wrapMethod(member, memberName)
            : member,
        )
      : service,
  );
}
