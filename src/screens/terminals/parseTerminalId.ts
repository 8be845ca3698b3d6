/** The end of a serial number is enough to distinguish a shop's terminals. */
const SERIAL_SUFFIX_LENGTH = 6;

/** Splits a Point terminal's id, `<model>__<serial number>`, for display. */
export function parseTerminalId(terminalId: string) {
  const [model = '', serialNumber = ''] = terminalId.split('__');
  return {
    model: model.replace(/_/g, ' '),
    serialNumber: serialNumber.slice(-SERIAL_SUFFIX_LENGTH),
  };
}
