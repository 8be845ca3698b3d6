import { AREAS } from './areas';

type AreaTexts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['es'] };
type SharedTable = 'errors' | 'itemTypes';
type TableKey<Text, Table extends SharedTable> =
  Text extends Record<Table, infer Entries> ? keyof Entries : never;

export type Translation = AreaTexts & {
  [Table in SharedTable]: Record<TableKey<AreaTexts[keyof AreaTexts], Table>, string>;
};

function buildTranslation(language: 'es' | 'en'): Translation {
  const entries = Object.entries(AREAS).map(([area, texts]) => [area, texts[language]] as const);
  const mergeTables = (table: SharedTable) =>
    Object.assign({}, ...entries.map(([, text]) => Reflect.get(text, table)));
  return {
    ...(Object.fromEntries(entries) as AreaTexts),
    errors: mergeTables('errors'),
    itemTypes: mergeTables('itemTypes'),
  };
}

export const es = buildTranslation('es');
export const en = buildTranslation('en');
