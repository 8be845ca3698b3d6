// Usage: validateInvoices.ts <schema_directory>
// Checks generated invoices against SAT's XSD, and their cadena and seal against SAT's XSLT.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { verify } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildSampleInvoices, type SampleInvoice } from './sampleInvoices';
import { buildCadena } from '../../functions/src/invoices/cfdi/cadena';
import { readStamp } from '../../functions/src/invoices/cfdi/cfdiXml';
import { findElements, parseXml, serializeXml } from '../../functions/src/invoices/cfdi/xml';
import { FakeCertifier } from '../providers/certification/FakeCertifier';

const SAT_FILES = {
  invoiceSchema: '4/cfdv40.xsd',
  stampSchema: 'TimbreFiscalDigital/TimbreFiscalDigitalv11.xsd',
  paymentsSchema: 'Pagos/Pagos20.xsd',
  invoiceStylesheet: '4/cadenaoriginal_4_0/cadenaoriginal_4_0.xslt',
  stampStylesheet: 'TimbreFiscalDigital/cadenaoriginal_TFD_1_1.xslt',
};

const [schemaDirectory = ''] = process.argv.slice(2);
const getSatPath = (name: keyof typeof SAT_FILES) => path.resolve(schemaDirectory, SAT_FILES[name]);

function runTool(command: 'xmllint' | 'xsltproc', commandArguments: string[], input?: string) {
  const result = spawnSync(command, ['--nonet', ...commandArguments], { input, encoding: 'utf8' });
  if (result.error) throw new Error(`${command} could not run: ${result.error.message}`);
  if (result.status !== 0) throw new Error(`${command} failed:\n${result.stderr}`);
  return result.stdout;
}

/** Complemento is a strict wildcard, so a stamped invoice needs every schema at once. */
function buildCombinedSchema(): string {
  const imports = Object.entries({
    'http://www.sat.gob.mx/cfd/4': getSatPath('invoiceSchema'),
    'http://www.sat.gob.mx/Pagos20': getSatPath('paymentsSchema'),
    'http://www.sat.gob.mx/TimbreFiscalDigital': getSatPath('stampSchema'),
  }).map(
    ([namespace, file]) =>
      `<import namespace="${namespace}" schemaLocation="${pathToFileURL(file)}"/>`,
  );
  return `<schema xmlns="http://www.w3.org/2001/XMLSchema">${imports.join('')}</schema>`;
}

function validateSchemas(documents: Record<string, string>): void {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'marchante-sat-'));
  function writeWorkFile(name: string, content: string): string {
    const file = path.join(workDirectory, name);
    writeFileSync(file, content);
    return file;
  }
  try {
    const schemaFile = writeWorkFile('schema.xsd', buildCombinedSchema());
    const files = Object.entries(documents).map(([name, xml]) => writeWorkFile(`${name}.xml`, xml));
    runTool('xmllint', ['--noout', '--schema', schemaFile, ...files]);
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

function validateCadenas({ name, xml, signature, certificate }: SampleInvoice, stampedXml: string) {
  const satCadena = runTool('xsltproc', [getSatPath('invoiceStylesheet'), '-'], stampedXml);
  assert.equal(buildCadena(parseXml(xml)), satCadena, `${name}: the cadena differs from SAT's`);
  assert.ok(
    verify(
      'sha256',
      Buffer.from(satCadena),
      certificate.publicKey,
      Buffer.from(signature, 'base64'),
    ),
    `${name}: the seal does not sign SAT's cadena`,
  );

  const [stamp] = findElements(parseXml(stampedXml), 'Complemento/TimbreFiscalDigital');
  assert.ok(stamp, `${name}: the stamp is missing`);
  assert.equal(
    readStamp(stampedXml, signature).cadena,
    runTool('xsltproc', [getSatPath('stampStylesheet'), '-'], serializeXml(stamp)),
    `${name}: the stamp's cadena differs from SAT's`,
  );
}

function validateInvoices(): void {
  const missingFile = Object.values(SAT_FILES).find(
    (file) => !existsSync(path.resolve(schemaDirectory, file)),
  );
  if (!schemaDirectory || missingFile)
    throw new Error(
      `Usage: npm run test:sat -- <schema_directory>\nschema_directory must hold ${missingFile}`,
    );

  const certifier = new FakeCertifier();
  const documents: Record<string, string> = {};
  for (const sample of buildSampleInvoices()) {
    const stampedXml = certifier.stamp(sample.xml);
    validateCadenas(sample, stampedXml);
    documents[`${sample.name}-sealed`] = sample.xml;
    documents[`${sample.name}-stamped`] = stampedXml;
    console.log(`${sample.name}: the cadena and seal match SAT's XSLT`);
  }
  validateSchemas(documents);
  console.log(`${Object.keys(documents).length} documents are valid against SAT's XSD`);
}

try {
  validateInvoices();
} catch (error) {
  console.error(error instanceof assert.AssertionError ? error : (error as Error).message);
  process.exitCode = 1;
}
