import type { Matrix } from '../inference';

const BLANK_CLASS = 0;
const MIN_ALTERNATIVE_PROBABILITY = 0.001;

interface Alternative {
  /** Empty for the CTC blank. */
  character: string;
  probability: number;
}

export interface Glyph {
  character: string;
  /** Horizontal center as a fraction of the line's width. */
  position: number;
  confidence: number;
  /** The plausible characters at this position, most probable first. */
  alternatives: Alternative[];
}

export interface Transcription {
  glyphs: Glyph[];
  stepCount: number;
  /** The highest probability that a visible character was dropped at one time step. */
  omissionProbability: number;
}

/** Greedy CTC decoding of one row of class probabilities per time step. */
export function decodeCtc({ data, width, height }: Matrix, alphabet: string[]): Transcription {
  const spaceClass = alphabet.lastIndexOf(' ');
  const steps = Array.from({ length: height }, (_, step) =>
    data.subarray(step * width, (step + 1) * width)
  );
  const path = steps.map(findMaxIndex);
  const glyphs: Glyph[] = [];
  let omissionProbability = 0;

  steps.forEach((probabilities, step) => {
    const bestClass = path[step] ?? BLANK_CLASS;
    const confidence = probabilities[bestClass] ?? 0;
    if (bestClass === BLANK_CLASS || bestClass === spaceClass) {
      // Repeating an adjacent class would only widen its glyph.
      const neutralClasses = new Set([BLANK_CLASS, spaceClass, path[step - 1], path[step + 1]]);
      let remainder = 1;
      for (const index of neutralClasses) remainder -= probabilities[index ?? -1] ?? 0;
      omissionProbability = Math.max(omissionProbability, remainder);
    }
    if (bestClass === BLANK_CLASS) return;
    // A run of one class is one glyph, described by its most confident step.
    if (bestClass === path[step - 1]) {
      if (confidence <= (glyphs.at(-1)?.confidence ?? 0)) return;
      glyphs.pop();
    }
    glyphs.push({
      character: alphabet[bestClass] ?? '',
      position: (step + 0.5) / height,
      confidence,
      alternatives: listAlternatives(probabilities, alphabet),
    });
  });
  return { glyphs, stepCount: height, omissionProbability };
}

export function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(glyph => glyph.character).join('');
}

function listAlternatives(probabilities: Float32Array, alphabet: string[]): Alternative[] {
  const alternatives: Alternative[] = [];
  alphabet.forEach((character, index) => {
    const probability = probabilities[index] ?? 0;
    if (probability >= MIN_ALTERNATIVE_PROBABILITY) alternatives.push({ character, probability });
  });
  return alternatives.sort((a, b) => b.probability - a.probability);
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}
