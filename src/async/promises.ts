export interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
}

export function createDeferred<Value = void>(): Deferred<Value> {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export type Settlement = 'resolved' | 'rejected' | 'timeout';

/** Reports how `promise` settled within `timeoutMs`. Never rejects. */
export async function waitForSettlement(
  promise: Promise<unknown>,
  timeoutMs: number
): Promise<Settlement> {
  const settlement = createDeferred<Settlement>();
  const timer = setTimeout(() => settlement.resolve('timeout'), timeoutMs);
  promise.then(
    () => settlement.resolve('resolved'),
    () => settlement.resolve('rejected')
  );
  const result = await settlement.promise;
  clearTimeout(timer);
  return result;
}

/** Lets React draw a busy state before long synchronous work. */
export function yieldToRenderer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
