/** Resolves once the microtask queue is empty. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
