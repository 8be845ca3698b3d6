/** Splits a Point terminal's id, `<model>__<serial number>`. */
export function parseTerminalId(terminalId: string) {
  const [model = '', serialNumber = ''] = terminalId.split('__');
  return { model: model.replace(/_/g, ' '), serialNumber };
}
