/** `Object.entries` that keeps the key type of a JSON asset. */
export function getEntries<Asset extends object>(asset: Asset) {
  return Object.entries(asset) as [keyof Asset, Asset[keyof Asset]][];
}

/** Defers `build` to the first call, so that app launch does not pay for it. */
export function createLazyValue<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
