import { pickChangedFields } from './productChanges';

export const hasChangedFields = <Fields extends object>(current: Fields, fields: Partial<Fields>) =>
  Object.keys(pickChangedFields(current, fields)).length > 0;
