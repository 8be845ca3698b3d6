import { readSatStatus, readStampResult } from './finkokResults';
import { parseXml } from '../cfdi/xml';

const parseResult = (fields) => parseXml(`<result>${fields}</result>`);

test('a UUID with its XML is a stamp, even beside an incident', () => {
  const result = parseResult(
    '<xml>&lt;a/&gt;</xml><UUID>1</UUID><Incidencias><Incidencia><CodigoError>307</CodigoError></Incidencia></Incidencias>',
  );

  expect(readStampResult(result)).toEqual({ outcome: 'stamped', stampedXml: '<a/>' });
});

test('a UUID without its XML is a stamp that must be fetched', () => {
  expect(readStampResult(parseResult('<UUID>1</UUID>'))).toEqual({ outcome: 'duplicate' });
});

test('an invalid status query is not taken for an unlisted invoice', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const result = parseResult(
    '<sat><CodigoEstatus>N - 601: La expresión no es válida.</CodigoEstatus><Estado>No Encontrado</Estado></sat>',
  );

  expect(() => readSatStatus(result)).toThrow('provider_unavailable');
});
