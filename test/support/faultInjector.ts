import { createDeferred } from '../../src/async/promises';
import { DISK_FULL, restartServices } from './services';

/** Wraps every database and file call of `services`, so that one chosen call can misbehave. */
export function injectFaults(services) {
  const termination = createDeferred();
  let fault = null;
  let callCount = 0;
  let hasFired = false;
  /** What was stored at the instant of termination. */
  let servicesAfterTermination = null;

  function terminate() {
    servicesAfterTermination ??= restartServices(services);
    termination.resolve();
    return new Promise(() => {});
  }

  function wrapMethod(target, methodName) {
    const method = target[methodName].bind(target);
    target[methodName] = async (...args) => {
      if (servicesAfterTermination) return terminate();
      const kind = fault?.callIndex === callCount++ ? fault.kind : null;
      hasFired ||= kind !== null;
      if (kind === 'fail') throw DISK_FULL;
      if (kind === 'terminateBefore') return terminate();
      const result = await method(...args);
      return kind === 'terminateAfter' ? terminate() : result;
    };
  }

  wrapMethod(services.database, 'query');
  wrapMethod(services.database, 'executeBatch');
  wrapMethod(services.recordingFiles, 'list');
  wrapMethod(services.recordingFiles, 'remove');
  wrapMethod(services.recordingFiles, 'write');

  return {
    termination: termination.promise,
    isTerminated: () => servicesAfterTermination !== null,
    getNextServices: () => servicesAfterTermination ?? restartServices(services),
    /** `newFault.callIndex` counts from now. */
    arm(newFault) {
      fault = newFault;
      callCount = 0;
      hasFired = false;
    },
    /** Returns whether the fault was reached. */
    disarm() {
      fault = null;
      return hasFired;
    },
  };
}
