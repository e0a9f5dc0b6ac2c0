import { findDates, findTimes } from '@homnay/core';

import type { DeviceLocale } from '../native';

/** A string stays text. A `number` is a decimal with a point, and a `date` is an ISO date. */
export type CsvCell = string | { number: string } | { date: string };

/** Excel reads a CSV file as UTF-8 only with this prefix. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^[=+\-@＝＋－＠]/;
const NUMBER_OR_BOOLEAN = /^(?:[\d\s.,:/%$€£()e+-]*\d[\s%€₫)]*|true|false)$/i;
const DATE_CANDIDATE = /^(?=.*\d).{1,20}$/;
/** Supplies a missing year. A leap year makes `29 Feb` a date. */
const REFERENCE_DATE = '2028-01-01';

function isDateOrTime(text: string): boolean {
  if (!DATE_CANDIDATE.test(text)) return false;
  const matches = [...findDates(text, REFERENCE_DATE), ...findTimes(text)];
  return matches.some(({ start, end }) => end - start === text.length);
}

/** An apostrophe keeps a spreadsheet from running or converting the text. Quotes alone do not. */
function formatText(text: string): string {
  const isConvertible = FORMULA.test(text) || NUMBER_OR_BOOLEAN.test(text) || isDateOrTime(text);
  return `"${isConvertible ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

function hasDecimalComma({ languageCodes: [language = 'en'], region }: DeviceLocale): boolean {
  const locale = region ? `${language}-${region}` : language;
  return new Intl.NumberFormat(locale).format(0.5).includes(',');
}

/**
 * Where the decimal mark is a comma, a spreadsheet splits cells at semicolons and reads `12.345` as
 * 12345, so the separators follow `locale`.
 */
export function formatCsv(rows: CsvCell[][], locale: DeviceLocale): string {
  const [delimiter, decimalMark] = hasDecimalComma(locale) ? [';', ','] : [',', '.'];

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'string') return formatText(cell);
    return 'date' in cell ? cell.date : cell.number.replace('.', decimalMark);
  }

  return BYTE_ORDER_MARK + rows.map(row => `${row.map(formatCell).join(delimiter)}\r\n`).join('');
}
