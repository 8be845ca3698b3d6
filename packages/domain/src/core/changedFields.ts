/** Compares JSON values. Firestore does not keep the order of an object's keys. */
function isEqual(first: unknown, second: unknown): boolean {
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object')
    return first === second;
  return (
    Object.keys(first).length === Object.keys(second).length &&
    Object.entries(first).every(([key, value]) => isEqual(value, Reflect.get(second, key)))
  );
}

export function pickChangedFields<Fields extends object>(
  current: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => !isEqual(value, Reflect.get(current, key))),
  ) as Partial<Fields>;
}

export const hasChangedFields = <Fields extends object>(current: Fields, fields: Partial<Fields>) =>
  Object.keys(pickChangedFields(current, fields)).length > 0;
