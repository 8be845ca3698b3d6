import { ESLint } from 'eslint';

const eslint = new ESLint({
  overrideConfigFile: true,
  overrideConfig: require('../eslint.config'),
});

// The first check loads every plugin.
jest.setTimeout(60_000);

async function countHermesErrors(filePath, expression) {
  const [{ messages }] = await eslint.lintText(`export const value = ${expression};`, { filePath });
  return messages.filter(({ message }) => message.includes('Hermes')).length;
}

describe.each(['src/example.ts', 'packages/domain/src/core/example.ts'])('in %s', (filePath) => {
  test.each([
    '[2, 1].toSorted()',
    'Object.groupBy([1], String)',
    'new Intl.ListFormat()',
    'Buffer.from("a")',
    'new Map().values().toArray()',
    '"a".matchAll(/a/g).map(String)',
    '/a/v',
  ])('%s is refused', async (expression) => {
    expect(await countHermesErrors(filePath, expression)).toBe(1);
  });

  test('array methods on the result of Object.values are accepted', async () => {
    expect(await countHermesErrors(filePath, 'Object.values({}).map(String)')).toBe(0);
  });
});

test('the functions may use what only Node has', async () => {
  expect(await countHermesErrors('functions/src/example.ts', '[2, 1].toSorted()')).toBe(0);
});
