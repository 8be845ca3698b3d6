// What TypeScript, Node and Chromium accept and the phones' engine lacks, as of Hermes 250829098.0.17.
// Expo adds `structuredClone`, `URL` and a UTF-8 `TextDecoder`, and src/i18n adds `Intl.PluralRules`.
const message = 'Hermes lacks it, so it throws on a phone.';

const METHODS = [
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];

const STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'crypto',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];

const ITERATOR_HELPER =
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

module.exports = {
  globals: GLOBALS.map((name) => ({ name, message })),
  properties: [
    ...METHODS.map((property) => ({ property, message })),
    ...Object.entries(STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  syntax: [
    {
      // `Object.keys(value)` takes an argument and returns an array; `map.keys()` returns an iterator.
      selector: `MemberExpression${ITERATOR_HELPER}:matches([object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0], [object.callee.property.name="matchAll"])`,
      message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the `v` flag. Use `u`.' },
  ],
};
