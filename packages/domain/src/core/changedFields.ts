/** Returns the fields of `after` that differ from `before`, for an update that carries only changes. */
export function pickChangedFields<Value extends object>(
  before: Partial<Value> | undefined,
  after: Value,
): Partial<Value> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(before?.[field as keyof Value]) !== JSON.stringify(value),
    ),
  ) as Partial<Value>;
}

export const hasChangedFields = <Value extends object>(
  before: Partial<Value> | undefined,
  after: Value,
) => Object.keys(pickChangedFields(before, after)).length > 0;
