import type { EventDraft, OcrResult, ScanContext, ScanDraft, TextDraft } from '@homnay/contracts';

import { analyzeRows, type Analysis } from './analysis';
import { classifyDocument } from './classifyDocument';
import { buildTextRows } from './document';
import { extractDates, extractEventTitle, extractStartTime } from './fields';
import { getBoxes } from './layout';
import { buildTransactionDraft } from './transactionDraft';

function buildEventDraft(textDraft: TextDraft, analysis: Analysis): EventDraft {
  const { date, dates, dateRow } = extractDates(analysis, 'future');
  const time = extractStartTime(analysis.document.rows, dateRow);
  return {
    ...textDraft,
    kind: 'event',
    title: extractEventTitle(analysis.document),
    date,
    time,
    dates,
  };
}

/** Turns the text of an image into a draft for the user to confirm. */
export function extractDraft(
  { image, lines, defects }: OcrResult,
  context: ScanContext
): ScanDraft {
  const textRows = buildTextRows(lines);
  const rows = textRows.map(row => ({ value: row.text, boxes: getBoxes(row) }));
  const textDraft: TextDraft = { kind: 'text', image, defects, rows };

  const analysis = analyzeRows(textRows, context);
  const kind = classifyDocument(analysis);
  if (kind === 'text') return textDraft;
  if (kind === 'event') return buildEventDraft(textDraft, analysis);
  return buildTransactionDraft(kind, textDraft, analysis);
}
