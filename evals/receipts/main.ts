import { appendFile, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { createTextRecognizer, OcrError } from '@homnay/ocr';
import { createImageScanner, type ScanImage } from '@homnay/server';

import { readLabels, type Label } from './labels';
import type { Outcome } from './metrics';
import { buildPrediction, type Prediction } from './predictions';
import { formatReport } from './report';

const USAGE = 'Usage: npm run eval:receipts -- <labels.jsonl> [--predictions <output.jsonl>]';

async function predictLabel(
  scanImage: ScanImage,
  label: Label,
  imageDirectory: string
): Promise<Prediction> {
  const image = await readFile(resolve(imageDirectory, label.file));
  const startTime = performance.now();
  const draft = await scanImage(image, label.context).catch((error: unknown) => {
    if (!(error instanceof OcrError)) throw error;
    console.error(`${label.file}: ${error.message}`);
    return null;
  });
  return buildPrediction(label.file, draft, performance.now() - startTime);
}

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'string' } },
  });
  const [labelsPath] = positionals;
  if (labelsPath === undefined || positionals.length > 1) throw new Error(USAGE);
  const labels = await readLabels(labelsPath);
  if (!labels[0]) throw new Error(`${labelsPath} contains no labels`);
  if (values.predictions) await writeFile(values.predictions, '');

  const recognizer = createTextRecognizer();
  const scanImage = createImageScanner(recognizer);
  const outcomes: Outcome[] = [];
  try {
    // The warm-up keeps loading the models out of the first duration.
    await predictLabel(scanImage, labels[0], dirname(labelsPath));
    for (const label of labels) {
      const prediction = await predictLabel(scanImage, label, dirname(labelsPath));
      outcomes.push({ label, prediction });
      if (values.predictions)
        await appendFile(values.predictions, `${JSON.stringify(prediction)}\n`);
      if (process.stderr.isTTY) process.stderr.write(`${outcomes.length}/${labels.length}\r`);
    }
  } finally {
    await recognizer.close();
  }
  console.log(formatReport(outcomes));
}

await runEvaluation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
