import type { TextLayout } from '../detection';
import { flipRegion, rotatePoint, type Region } from '../geometry';
import { computeMean, computeSum } from '../statistics';
import { applyContext } from './context';
import { getLineConfidence, type RecognizedLine } from './lineRecognizer';

const ORIENTATION_SAMPLE_COUNT = 5;
/** Lines of this shape have enough letters to show their orientation and are quick to read. */
const SAMPLE_ASPECT_RATIO = 8;
const UPRIGHT_CONFIDENCE = 0.9;
/** Logos, barcodes and other scripts produce lines below this confidence. */
const MIN_LINE_CONFIDENCE = 0.5;

interface RecognizedPage {
  /** From top to bottom. */
  lines: RecognizedLine[];
  /** The reading direction. */
  angle: number;
}

/** Reads a sample of lines to decide whether the page is upside down, then the other lines. */
export async function recognizePage(
  layout: TextLayout,
  recognizeLine: (region: Region) => Promise<RecognizedLine>
): Promise<RecognizedPage> {
  async function recognizeLines(regions: Region[]): Promise<RecognizedLine[]> {
    // Wide lines start first, so that all threads finish at about the same time.
    const lines = regions.toSorted((a, b) => b.width - a.width).map(recognizeLine);
    // After a rejection, lines that are still pending would run during the next task.
    await Promise.allSettled(lines);
    return Promise.all(lines);
  }

  const regions = layout.regions.toSorted((a, b) => getSampleDistance(a) - getSampleDistance(b));
  const sample = regions.splice(0, ORIENTATION_SAMPLE_COUNT);
  const sampleLines = await recognizeLines(sample);
  const isUpright = computeMean(sampleLines.map(getLineConfidence)) >= UPRIGHT_CONFIDENCE;
  const flippedLines = isUpright ? [] : await recognizeLines(sample.map(flipRegion));
  const isFlipped = scoreLegibility(flippedLines) > scoreLegibility(sampleLines);

  const angle = layout.angle + (isFlipped ? Math.PI : 0);
  const lines = isFlipped
    ? [...flippedLines, ...(await recognizeLines(regions.map(flipRegion)))]
    : [...sampleLines, ...(await recognizeLines(regions))];
  const getY = ({ region }: RecognizedLine): number => rotatePoint(region.center, -angle)[1];
  const legibleLines = lines.filter(line => getLineConfidence(line) >= MIN_LINE_CONFIDENCE);
  return { lines: applyContext(legibleLines).sort((a, b) => getY(a) - getY(b)), angle };
}

function getSampleDistance({ width, height }: Region): number {
  return Math.abs(Math.log(width / height / SAMPLE_ASPECT_RATIO));
}

function scoreLegibility(lines: RecognizedLine[]): number {
  return computeSum(lines.map(getLineConfidence));
}
