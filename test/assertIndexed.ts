import { fieldOverrides, indexes } from '../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

const isExempt = (collection, field) =>
  fieldOverrides.some(
    (override) =>
      override.collectionGroup === collection &&
      override.indexes.length === 0 &&
      [field, field.split('.')[0], '*'].includes(override.fieldPath),
  );

/** Throws for a query that production Firestore would refuse for lack of an index. The emulator never does. */
export function assertIndexed({ collection, filters = [], orderBy }) {
  const fieldFilters = filters.filter(([field]) => field !== 'id');
  const rangeField = fieldFilters.find(
    ([, operator]) => !EQUALITY_OPERATORS.includes(operator),
  )?.[0];
  const [sortField, direction] = orderBy ?? [rangeField, 'asc'];
  const otherFields = [...new Set(fieldFilters.map(([field]) => field))]
    .filter((field) => field !== sortField)
    .sort();

  const needsCompositeIndex = sortField !== undefined && otherFields.length > 0;
  const isIndexed = needsCompositeIndex
    ? indexes.some(({ collectionGroup, fields }) => {
        const lastField = fields.at(-1);
        const leadingFields = fields
          .slice(0, -1)
          .map((field) => field.fieldPath)
          .sort();
        return (
          collectionGroup === collection &&
          lastField.fieldPath === sortField &&
          lastField.order === (direction === 'asc' ? 'ASCENDING' : 'DESCENDING') &&
          leadingFields.join() === otherFields.join()
        );
      })
    : ![sortField, ...otherFields].some((field) => field && isExempt(collection, field));
  if (!isIndexed)
    throw new Error(
      `firestore.indexes.json has no index for ${collection} (${[...otherFields, `${sortField} ${direction}`].join(', ')})`,
    );
}
