import { isEqual } from 'es-toolkit/predicate/isEqual';

/** Returns `target` with each property that differs between `before` and `after` taken from `after`. */
export function applyChanges<Value extends object>(
  target: Value,
  { before, after }: { before: Value; after: Value },
): Value {
  const result = { ...target };
  for (const key in after) {
    if (!isEqual(before[key], after[key])) result[key] = after[key];
  }
  return result;
}
