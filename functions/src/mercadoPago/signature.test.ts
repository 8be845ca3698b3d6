import { isSignatureValid } from './signature';

const SAME_CASE_DIGEST = 'd8a657b1ba748fc56a0dcb740c6ff0c903025aa0c02733070a548e74d3ac943a';
const LOWER_CASE_DIGEST = 'b1044abe824240963894a4a464015b145176041ff2731ad23add936752654993';

const checkSignature = (fields, secret = 'test-secret') =>
  isSignatureValid(
    {
      signature: `ts=1700000000,v1=${SAME_CASE_DIGEST}`,
      requestId: 'req-1',
      resourceId: 'ORD01TEST',
      ...fields,
    },
    secret,
  );

test.each([
  ['the id as sent', {}],
  ['the id in lower case', { signature: `ts=1700000000,v1=${LOWER_CASE_DIGEST}` }],
  ['fields in another order', { signature: `v1=${SAME_CASE_DIGEST}, ts=1700000000` }],
])('accepts a signature with %s', (_name, fields) => {
  expect(checkSignature(fields)).toBe(true);
});

test.each([
  ['another resource', { resourceId: 'ORD02TEST' }],
  ['another request id', { requestId: 'req-2' }],
  ['another timestamp', { signature: `ts=1700000001,v1=${SAME_CASE_DIGEST}` }],
  ['a short digest', { signature: 'ts=1700000000,v1=d8a6' }],
  ['no signature', { signature: undefined }],
])('refuses a notification with %s', (_name, fields) => {
  expect(checkSignature(fields)).toBe(false);
});

test('refuses a signature made with another secret', () => {
  expect(checkSignature({}, 'other-secret')).toBe(false);
});
