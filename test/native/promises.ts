/** Runs the pending promise callbacks and zero-delay timers. Requires fake timers. */
export function flushEvents(): Promise<void> {
  return jest.advanceTimersByTimeAsync(1);
}

export interface PromiseState {
  status: 'pending' | 'resolved' | 'rejected';
  error?: unknown;
}

/** Returns an object that follows the state of `promise`, which may never settle. */
export function trackPromise(promise: Promise<unknown>): PromiseState {
  const state: PromiseState = { status: 'pending' };
  promise.then(
    () => Object.assign(state, { status: 'resolved' }),
    error => Object.assign(state, { status: 'rejected', error })
  );
  return state;
}
