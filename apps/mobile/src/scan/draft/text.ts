import { LIMITS, type Candidate, type ScanDraft } from '@homnay/contracts';

export function getFullText({ rows }: ScanDraft): string {
  return rows.map(row => row.value).join('\n');
}

/** The printed rows as values for a merchant or a title. */
export function listTitleCandidates({ rows }: ScanDraft): Candidate<string>[] {
  return rows.map(row => ({ ...row, value: row.value.slice(0, LIMITS.titleLength) }));
}
