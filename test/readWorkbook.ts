import { read, utils } from '@e965/xlsx';

/** Opens the bytes of an .xlsx file whose first sheet is the summary. */
export function readWorkbook(bytes) {
  const { Sheets: sheets, SheetNames: sheetNames } = read(bytes);
  return {
    sheets,
    sheetNames,
    /** One object for each row, by header. With `raw` false, the cells are as Excel shows them. */
    getRecords: (name, options) => utils.sheet_to_json(sheets[name], options),
    findSummaryRow: (label) =>
      utils.sheet_to_json(sheets[sheetNames[0]], { header: 1 }).find(([cell]) => cell === label),
  };
}
