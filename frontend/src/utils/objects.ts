import { isEqual } from 'es-toolkit/predicate/isEqual';

interface Edit<Value> {
  before: Value;
  after: Value;
}

/** Returns the properties of `after` that differ from those of `before`. */
export function pickChanges<Value extends object>({ before, after }: Edit<Value>): Partial<Value> {
  const changes: Partial<Value> = {};
  for (const key in after) {
    if (!isEqual(before[key], after[key])) changes[key] = after[key];
  }
  return changes;
}

/** Returns `target` with the properties that `edit` changes. */
export function applyChanges<Value extends object>(target: Value, edit: Edit<Value>): Value {
  return { ...target, ...pickChanges(edit) };
}
