import { toImagePoint, type Region } from '../geometry';
import type { ImageSampler } from '../image';
import { clamp, computeMean, computeSum } from '../statistics';
import { joinGlyphs, type Glyph, type Transcription } from './ctc';
import { ASCII_INPUT_HEIGHT, LATIN_INPUT_HEIGHT, type TranscribeCrop } from './recognitionNetwork';

/** Added to the width of a line, in line heights, because detection clips its outer glyphs. */
const HORIZONTAL_PADDING = 0.25;
/** Added above and below a line, in line heights, because detection clips tone marks. */
const TOP_PADDING = 0.1;
const BOTTOM_PADDING = 0.02;
/** Input columns per CTC time step. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 320;
/** Time steps per line height, which set the horizontal scale. */
const DEFAULT_STEP_DENSITY = 5.7;
const CONDENSED_STEP_DENSITY = 8.5;
/** CTC needs a blank step between repeated characters, so denser text loses digits. */
const MIN_STEPS_PER_GLYPH = 1.7;
const MAX_OMISSION_PROBABILITY = 0.3;
const MIN_NUMBER_CONFIDENCE = 0.9;
/** Up to 14 ASCII characters with two digits, and no space between digits that could be lost. */
const NUMBER_LINE = /^(?=.*\d.*\d)(?!.*\d \d)[ -~]{3,14}$/;
/** A glyph above this confidence counts for its transcription, and one below it against. */
const NEUTRAL_CONFIDENCE = 0.7;

export interface RecognizedLine extends Transcription {
  region: Region;
}

interface LineRecognizer {
  recognizeLine: (image: ImageSampler, region: Region) => Promise<RecognizedLine>;
}

interface RecognitionNetwork {
  transcribeCrop: TranscribeCrop;
  inputHeight: number;
}

export function createLineRecognizer(
  transcribeLatinCrop: TranscribeCrop,
  transcribeAsciiCrop: TranscribeCrop
): LineRecognizer {
  const latinNetwork = { transcribeCrop: transcribeLatinCrop, inputHeight: LATIN_INPUT_HEIGHT };
  const asciiNetwork = { transcribeCrop: transcribeAsciiCrop, inputHeight: ASCII_INPUT_HEIGHT };
  const retries = [
    { isNeeded: isDoubtfulNumber, network: asciiNetwork, stepDensity: DEFAULT_STEP_DENSITY },
    { isNeeded: mayBeCondensed, network: latinNetwork, stepDensity: CONDENSED_STEP_DENSITY },
  ];

  return {
    async recognizeLine(image, detectedRegion) {
      const { width, height } = detectedRegion;
      const region = { ...detectedRegion, width: width + HORIZONTAL_PADDING * height };
      let best = await transcribeRegion(image, region, latinNetwork, DEFAULT_STEP_DENSITY);
      for (const { isNeeded, network, stepDensity } of retries) {
        if (!isNeeded(best)) continue;
        const candidate = await transcribeRegion(image, region, network, stepDensity);
        best = combineTranscriptions(best, candidate);
      }
      return { ...best, region };
    },
  };
}

export function getLineConfidence({ glyphs }: Transcription): number {
  return computeMean(listConfidences(glyphs));
}

function transcribeRegion(
  image: ImageSampler,
  region: Region,
  { transcribeCrop, inputHeight }: RecognitionNetwork,
  stepDensity: number
): Promise<Transcription> {
  const stepCount = Math.round((stepDensity * region.width) / region.height);
  const width = clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT) * STEP_WIDTH;
  return transcribeCrop(image.sampleRegion(padVertically(region), { width, height: inputHeight }));
}

function padVertically(region: Region): Region {
  const { height } = region;
  const center = toImagePoint(region, [0, ((BOTTOM_PADDING - TOP_PADDING) * height) / 2]);
  return { ...region, center, height: height * (1 + TOP_PADDING + BOTTOM_PADDING) };
}

function isDoubtfulNumber({ glyphs, omissionProbability }: Transcription): boolean {
  const confidence = Math.min(1 - omissionProbability, ...listConfidences(glyphs));
  return confidence < MIN_NUMBER_CONFIDENCE && NUMBER_LINE.test(joinGlyphs(glyphs));
}

function mayBeCondensed({ glyphs, stepCount, omissionProbability }: Transcription): boolean {
  const isDense = stepCount < MIN_STEPS_PER_GLYPH * glyphs.length;
  const isIncomplete = glyphs.length > 0 && omissionProbability > MAX_OMISSION_PROBABILITY;
  return isDense || isIncomplete;
}

/** Returns the better transcription. If both agree, `first` keeps its spaces and gains confidence. */
function combineTranscriptions(first: Transcription, second: Transcription): Transcription {
  const firstGlyphs = first.glyphs.filter(isVisible);
  const secondGlyphs = second.glyphs.filter(isVisible);
  const better = scoreTranscription(second) > scoreTranscription(first) ? second : first;
  if (joinGlyphs(firstGlyphs) !== joinGlyphs(secondGlyphs)) return better;
  const glyphs = first.glyphs.map(glyph => {
    const secondConfidence = secondGlyphs[firstGlyphs.indexOf(glyph)]?.confidence ?? 0;
    return { ...glyph, confidence: Math.max(glyph.confidence, secondConfidence) };
  });
  return { ...better, glyphs };
}

function scoreTranscription({ glyphs, omissionProbability }: Transcription): number {
  const scores = listConfidences(glyphs).map(confidence => confidence - NEUTRAL_CONFIDENCE);
  return computeSum(scores) - omissionProbability;
}

function listConfidences(glyphs: Glyph[]): number[] {
  return glyphs.filter(isVisible).map(glyph => glyph.confidence);
}

function isVisible({ character }: Glyph): boolean {
  return character !== ' ';
}
