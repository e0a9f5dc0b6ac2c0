import type { Region } from '../geometry';
import { stretchContrast, type ImageSampler } from '../image';
import { clamp, computeMean, computeSum } from '../statistics';
import { decodeCtc, type Glyph, type Transcription } from './ctc';
import { INPUT_HEIGHT, loadRecognitionNetwork, STEP_WIDTH } from './recognitionNetwork';

/** Added to the width of a line, in line heights, because detection clips its outer glyphs. */
const HORIZONTAL_PADDING = 0.25;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 320;
/** CTC needs a blank step between repeated characters, so denser text loses digits. */
const MIN_STEPS_PER_GLYPH = 1.8;
/** Sparser output means that the network skipped most of the line. */
const MAX_STEPS_PER_GLYPH = 5;
const MIN_NUMBER_CONFIDENCE = 0.85;
/** A glyph above this confidence counts for its transcription, and one below it against. */
const NEUTRAL_CONFIDENCE = 0.7;

interface CropStyle {
  /** CTC time steps per line height, which sets the horizontal scale. */
  stepDensity: number;
  heightScale: number;
}

const DEFAULT_CROP: CropStyle = { stepDensity: 6, heightScale: 1 };
const RETRY_CROP: CropStyle = { stepDensity: 8.5, heightScale: 1.15 };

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
    { stepDensity, heightScale }: CropStyle
  ): Promise<Transcription> {
    const stepCount = Math.round((stepDensity * region.width) / region.height);
    const crop = image.sampleRegion(
      { ...region, height: region.height * heightScale },
      { width: clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT) * STEP_WIDTH, height: INPUT_HEIGHT }
    );
    return decodeCtc(await runNetwork(stretchContrast(crop)), alphabet);
  }

  return {
    async recognizeLine(image, detectedRegion) {
      const { width, height } = detectedRegion;
      const region = { ...detectedRegion, width: width + HORIZONTAL_PADDING * height };
      const first = await transcribeRegion(image, region, DEFAULT_CROP);
      if (isReliable(first)) return { ...first, region };
      const second = await transcribeRegion(image, region, RETRY_CROP);
      return {
        ...(scoreTranscription(second) > scoreTranscription(first) ? second : first),
        region,
      };
    },
  };
}

export function getLineConfidence({ glyphs }: Transcription): number {
  return computeMean(listConfidences(glyphs, /\S/));
}

function isReliable({ glyphs, stepCount, omissionProbability }: Transcription): boolean {
  const stepsPerGlyph = stepCount / Math.max(glyphs.length, 1);
  if (stepsPerGlyph < MIN_STEPS_PER_GLYPH || stepsPerGlyph > MAX_STEPS_PER_GLYPH) return false;
  if (listConfidences(glyphs, /\d/).length < 2) return true;
  const confidence = Math.min(1 - omissionProbability, ...listConfidences(glyphs, /[\d/]/));
  return confidence >= MIN_NUMBER_CONFIDENCE;
}

function scoreTranscription({ glyphs, omissionProbability }: Transcription): number {
  const scores = listConfidences(glyphs, /\S/).map(confidence => confidence - NEUTRAL_CONFIDENCE);
  return computeSum(scores) - omissionProbability;
}

function listConfidences(glyphs: Glyph[], pattern: RegExp): number[] {
  return glyphs.filter(glyph => pattern.test(glyph.character)).map(glyph => glyph.confidence);
}
