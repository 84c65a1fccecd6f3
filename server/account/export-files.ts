// Each file comes in small pieces, so that memory doesn't grow with it and other requests get in between.
import { stringify } from 'csv-stringify/sync';
import { chunk, flattenObject, mapValues } from 'es-toolkit';

import { NO_HR, NO_POWER, type RideSamples } from '@/domain/ride/samples';

const ROWS_PER_PIECE = 10;
const CHARS_PER_PIECE = 32_000;
/** Tells a spreadsheet that the text is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface PagedTable {
  firstPage: object[];
  laterPages?(): AsyncIterable<object[]>;
}

async function* piecesOf({ firstPage, laterPages }: PagedTable): AsyncGenerator<object[]> {
  yield* chunk(firstPage, ROWS_PER_PIECE);
  for await (const page of laterPages?.() ?? []) yield* chunk(page, ROWS_PER_PIECE);
}

/** An object's fields each get a column, such as `score.total`; a list stays in one cell as JSON. */
function cellsOf(row: object): object {
  return flattenObject(mapValues(row, (value) => (Array.isArray(value) ? JSON.stringify(value) : value)));
}

const CASTS = {
  date: (date: Date) => date.toISOString(),
  boolean: String,
  // Text that a spreadsheet would run as a formula is escaped, while a negative number stays a number. Options for
  // a single cell are slow, so ordinary text gets none.
  string: (value: string) => (/^[\w[]/.test(value) ? value : { value, escape_formulas: true }),
};

/** The JSON must be read first, since that finds the spreadsheet's columns. */
export function tableFiles(table: PagedTable): Record<'json' | 'csv', AsyncIterable<string>> {
  const columns = new Set<string>();

  async function* json(): AsyncGenerator<string> {
    let before = '[';
    for await (const rows of piecesOf(table)) {
      for (const column of rows.map(cellsOf).flatMap(Object.keys)) columns.add(column);
      yield before + JSON.stringify(rows, null, 2).slice('['.length, -'\n]'.length);
      before = ',';
    }
    yield before === '[' ? '[]' : '\n]';
  }

  async function* csv(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + stringify([[...columns]]);
    for await (const rows of piecesOf(table))
      yield stringify(rows.map(cellsOf), { columns: [...columns], cast: CASTS });
  }
  return { json: json(), csv: csv() };
}

/** It holds only whole numbers, so it needs no quoting. */
export function* samplesFile({ stretches, power, hr }: RideSamples): Generator<string> {
  let text = `${BYTE_ORDER_MARK}sec,watts,bpm\n`;
  let index = 0;
  for (const { start, sec } of stretches) {
    for (let offset = 0; offset < sec; offset++, index++) {
      const watts = !power || power[index] === NO_POWER ? '' : power[index];
      const bpm = !hr || hr[index] === NO_HR ? '' : hr[index];
      text += `${start - stretches[0].start + offset},${watts},${bpm}\n`;
      if (text.length < CHARS_PER_PIECE) continue;
      yield text;
      text = '';
    }
  }
  yield text;
}
