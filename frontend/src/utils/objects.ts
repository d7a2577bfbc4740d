export function isJsonEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns `target` with each property that differs between `before` and `after` taken from `after`. */
export function applyChanges<Value extends object>(
  target: Value,
  { before, after }: { before: Value; after: Value },
): Value {
  const result = { ...target };
  for (const key in after) {
    if (!isJsonEqual(before[key], after[key])) result[key] = after[key];
  }
  return result;
}
