import { LIMITS, type DraftField, type ScanDraft } from '@homnay/contracts';

import { addSuggestions, resolveField, type Field } from './field';

const HEADER_ROW_COUNT = 4;

/** Three or more digits make a date, a phone number, a receipt number or a price. */
function isPossibleName(text: string): boolean {
  return /\p{L}{2}/u.test(text) && !/(\d\D*){3}/.test(text);
}

export function getFullText({ rows }: ScanDraft): string {
  return rows.map(row => row.value).join('\n');
}

/** A merchant or a title can be any printed row, and is most often one of the first. */
export function resolveName(
  { rows }: ScanDraft,
  scannedField: DraftField<string | null>,
  editedName: string | undefined
): Field<string | null> {
  const candidates = rows.map(row => ({ ...row, value: row.value.slice(0, LIMITS.titleLength) }));
  const headerRows = candidates.slice(0, HEADER_ROW_COUNT).map(({ value }) => value);
  return addSuggestions(
    resolveField(scannedField, editedName, candidates),
    headerRows.filter(isPossibleName)
  );
}
