import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { createAssistant } from '@homnay/assistant';

import { readCases, type EvalCase } from './cases';
import { createContext, playConversation } from './conversation';
import { isPass, toPrediction, type Prediction } from './scoring';

const USAGE = 'Usage: npm run eval:assistant -- <cases.jsonl> [--predictions <output.jsonl>]';

interface Result extends EvalCase {
  prediction: Prediction;
}

async function runCases(cases: readonly EvalCase[]): Promise<Result[]> {
  const assistant = createAssistant();
  const results: Result[] = [];
  for (const evalCase of cases) {
    const { language, baseCurrency, history, text } = evalCase;
    const context = createContext({ language, baseCurrency });
    const output = await playConversation(assistant, [...history, text], context);
    results.push({ ...evalCase, prediction: toPrediction(output, context) });
  }
  return results;
}

function formatRate(results: readonly Result[], isCounted: (result: Result) => boolean): string {
  if (results.length === 0) return '-';
  const count = results.filter(isCounted).length;
  return `${((100 * count) / results.length).toFixed(1)}% (${count}/${results.length})`;
}

function printReport(results: readonly Result[]): void {
  const getGroup = ({ tags }: Result): string => tags[0] ?? 'untagged';
  const languages = [...new Set(results.map(({ language }) => language))].sort();
  const buildRow = (rowResults: readonly Result[]): Record<string, string> =>
    Object.fromEntries(
      languages.map(language => [
        language,
        formatRate(
          rowResults.filter(result => result.language === language),
          ({ prediction, expected }) => isPass(prediction, expected)
        ),
      ])
    );
  const groupRows = [...new Set(results.map(getGroup))]
    .sort()
    .map(group => [group, buildRow(results.filter(result => getGroup(result) === group))] as const);
  console.table({ ...Object.fromEntries(groupRows), all: buildRow(results) });

  const readOnlyResults = results.filter(
    ({ expected }) => ![expected.outcome].flat().includes('actions')
  );
  const writeRate = formatRate(readOnlyResults, ({ prediction }) => prediction.actions.length > 0);
  console.log(`Unexpected writes: ${writeRate}`);
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { predictions: { type: 'string' } },
});
const [casesPath] = positionals;
if (!casesPath) {
  console.error(USAGE);
  process.exit(2);
}

const results = await runCases(await readCases(casesPath));
printReport(results);
if (values.predictions) {
  const lines = results.map(({ id, prediction }) => `${JSON.stringify({ id, ...prediction })}\n`);
  await writeFile(values.predictions, lines.join(''));
}
