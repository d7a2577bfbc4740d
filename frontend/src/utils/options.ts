export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibleLabel?: string;
}

export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Prepends "All", whose value is null, for use as a filter. */
export function prependAllOption<Value>(options: Option<Value>[]): Option<Value | null>[] {
  return [{ value: null, label: 'All' }, ...options];
}
