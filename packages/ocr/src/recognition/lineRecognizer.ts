import type { Region } from '../geometry';
import { stretchContrast, type ImageSampler } from '../image';
import { clamp, computeMean, computeSum } from '../statistics';
import { decodeCtc, type Glyph, type Transcription } from './ctc';
import { INPUT_HEIGHT, loadRecognitionNetwork, STEP_WIDTH } from './recognitionNetwork';

/** Added to the width of a line, in line heights, because detection clips its outer glyphs. */
const HORIZONTAL_PADDING = 0.25;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 320;
/** CTC time steps per line height, which set the horizontal scale. */
const DEFAULT_STEP_DENSITY = 6;
const CONDENSED_STEP_DENSITY = 9;
/** CTC needs a blank step between repeated characters, so denser text loses digits. */
const MIN_STEPS_PER_GLYPH = 1.7;
const MAX_OMISSION_PROBABILITY = 0.3;
/** A glyph above this confidence counts for its transcription, and one below it against. */
const NEUTRAL_CONFIDENCE = 0.7;

export interface RecognizedLine extends Transcription {
  region: Region;
}

interface LineRecognizer {
  recognizeLine: (image: ImageSampler, region: Region) => Promise<RecognizedLine>;
}

export async function createLineRecognizer(threadCount: number): Promise<LineRecognizer> {
  const { runNetwork, alphabet } = await loadRecognitionNetwork(threadCount);

  async function transcribeRegion(
    image: ImageSampler,
    region: Region,
    stepDensity: number
  ): Promise<Transcription> {
    const stepCount = Math.round((stepDensity * region.width) / region.height);
    const crop = image.sampleRegion(region, {
      width: clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT) * STEP_WIDTH,
      height: INPUT_HEIGHT,
    });
    return decodeCtc(await runNetwork(stretchContrast(crop)), alphabet);
  }

  return {
    async recognizeLine(image, detectedRegion) {
      const { width, height } = detectedRegion;
      const region = { ...detectedRegion, width: width + HORIZONTAL_PADDING * height };
      const first = await transcribeRegion(image, region, DEFAULT_STEP_DENSITY);
      if (!mayBeCondensed(first)) return { ...first, region };
      const second = await transcribeRegion(image, region, CONDENSED_STEP_DENSITY);
      return {
        ...(scoreTranscription(second) > scoreTranscription(first) ? second : first),
        region,
      };
    },
  };
}

export function getLineConfidence({ glyphs }: Transcription): number {
  return computeMean(listConfidences(glyphs));
}

function mayBeCondensed({ glyphs, stepCount, omissionProbability }: Transcription): boolean {
  return (
    stepCount < MIN_STEPS_PER_GLYPH * glyphs.length ||
    omissionProbability > MAX_OMISSION_PROBABILITY
  );
}

function scoreTranscription({ glyphs }: Transcription): number {
  return computeSum(listConfidences(glyphs).map(confidence => confidence - NEUTRAL_CONFIDENCE));
}

function listConfidences(glyphs: Glyph[]): number[] {
  return glyphs.filter(glyph => glyph.character !== ' ').map(glyph => glyph.confidence);
}
