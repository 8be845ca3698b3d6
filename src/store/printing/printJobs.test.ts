import { FAKE_HEADPHONES, FAKE_PRINTER, FakePrinter } from '@dev/printer/FakePrinter';

import { PrinterLink } from './PrinterLink';
import { openCashDrawer, printOnPrinter } from './printJobs';

const PRINTER = { deviceId: FAKE_PRINTER.id, paperWidthMm: 58 };
const createTicket = (title) => ({ title, subtitle: 'Año nuevo', sections: [[]] });

let fakePrinter;
let link;

const printTitles = (...titles) => printOnPrinter(link, PRINTER, titles.map(createTicket));
const listPrintedTitles = () => fakePrinter.lines.flatMap((line) => line.match(/T\d+/) ?? []);
const countCuts = () => fakePrinter.lines.filter((line) => line === '[cut]').length;

async function runTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => {
  jest.useFakeTimers();
  fakePrinter = new FakePrinter();
  link = new PrinterLink({
    bluetooth: fakePrinter.bluetooth,
    device: {
      getUptimeMs: () => Date.now(),
      sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    },
  });
});

afterEach(() => jest.useRealTimers());

test.each([20, 182])(
  'a ticket arrives whole through writes of at most %i bytes',
  async (length) => {
    fakePrinter.maxWriteLength = length;

    expect(await runTimers(printTitles('T1'))).toBeUndefined();
    expect(fakePrinter.lines.map((line) => line.trim()).filter(Boolean)).toEqual([
      'T1',
      'Año nuevo',
      '-'.repeat(32),
      '[cut]',
    ]);
  },
);

test('writes without a response are rate-limited', async () => {
  fakePrinter.hasResponse = false;
  void printTitles('T1');

  await jest.advanceTimersByTimeAsync(10);
  expect(countCuts()).toBe(0);
  await jest.advanceTimersByTimeAsync(500);
  expect(countCuts()).toBe(1);
});

test('consecutive tickets share one connection', async () => {
  await runTimers(printTitles('T1', 'T2', 'T3'));

  expect(fakePrinter.connectionCount).toBe(1);
});

test('an idle printer is released for other phones', async () => {
  await printTitles('T1');
  await jest.advanceTimersByTimeAsync(3000);

  expect(fakePrinter.isConnected).toBe(false);
});

test('after a dropped link the interrupted ticket prints again, and the earlier one does not', async () => {
  await printTitles('T1');
  fakePrinter.writeCountUntilDrop = 3;

  expect(await runTimers(printTitles('T2'))).toBeUndefined();
  expect(listPrintedTitles()).toEqual(['T1', 'T2', 'T2']);
  expect(countCuts()).toBe(2);
});

test('a printer that is turned off in a run reports the tickets that are left', async () => {
  fakePrinter.delayMs = 10;
  const printing = printTitles('T1', 'T2', 'T3');
  while (countCuts() === 0) await jest.advanceTimersByTimeAsync(10);
  fakePrinter.isOn = false;

  expect(await runTimers(printing)).toMatchObject({
    error: { code: 'printer_unreachable' },
    unprintedTickets: [{ title: 'T2' }, { title: 'T3' }],
  });
});

test('a printer that stops responding times out', async () => {
  fakePrinter.delayMs = 60_000;

  expect(await runTimers(printTitles('T1'))).toMatchObject({
    error: { code: 'printer_unreachable' },
  });
});

test('a printer works again once it is turned on', async () => {
  fakePrinter.isOn = false;
  await runTimers(printTitles('T1'));
  fakePrinter.isOn = true;
  await runTimers(printTitles('T2'));

  expect(listPrintedTitles()).toEqual(['T2']);
});

test.each(['off', 'denied', 'unsupported'])('Bluetooth that is %s is named', async (radio) => {
  fakePrinter.radio = radio;

  expect(await printTitles('T1')).toMatchObject({ error: { code: `bluetooth_${radio}` } });
});

test('a receipt prints between the labels of a long run', async () => {
  fakePrinter.delayMs = 10;
  await runTimers(Promise.all([printTitles('T1', 'T2', 'T3'), printTitles('T9')]));

  expect(listPrintedTitles()).toEqual(['T1', 'T9', 'T2', 'T3']);
});

test('the drawer pulse is dropped when a slow printer delays it', async () => {
  fakePrinter.delayMs = 4000;
  await runTimers(Promise.all([printTitles('T1'), openCashDrawer(link, PRINTER)]));

  expect(fakePrinter.lines).not.toContain('[pulse]');
});

test('a device without a print service is refused', async () => {
  await expect(link.verify(FAKE_HEADPHONES.id)).rejects.toMatchObject({
    code: 'printer_unsupported',
  });
});
