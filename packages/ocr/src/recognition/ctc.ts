import type { Matrix } from '../inference';

const BLANK_CLASS = 0;

export interface Glyph {
  character: string;
  /** Horizontal center as a fraction of the line's width. */
  position: number;
  confidence: number;
}

export interface Transcription {
  glyphs: Glyph[];
  stepCount: number;
  /** The highest probability that a visible character was dropped at one time step. */
  omissionProbability: number;
}

/** Greedy CTC decoding of one row of class probabilities per time step. */
export function decodeCtc({ data, width, height }: Matrix, alphabet: string[]): Transcription {
  const spaceClass = alphabet.indexOf(' ');
  const steps = Array.from({ length: height }, (_, step) =>
    data.subarray(step * width, (step + 1) * width)
  );
  const path = steps.map(findMaxIndex);
  const glyphs: Glyph[] = [];
  let omissionProbability = 0;

  steps.forEach((probabilities, step) => {
    const bestClass = path[step] ?? BLANK_CLASS;
    const confidence = probabilities[bestClass] ?? 0;
    const lastGlyph = glyphs.at(-1);
    if (bestClass === BLANK_CLASS || bestClass === spaceClass) {
      // Repeating an adjacent class would only widen its glyph.
      const neutralClasses = new Set([BLANK_CLASS, spaceClass, path[step - 1], path[step + 1]]);
      let remainder = 1;
      for (const index of neutralClasses) remainder -= probabilities[index ?? -1] ?? 0;
      omissionProbability = Math.max(omissionProbability, remainder);
    }
    if (bestClass === BLANK_CLASS) return;
    if (lastGlyph && bestClass === path[step - 1]) {
      lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
      lastGlyph.position += 0.5 / height;
    } else {
      const character = alphabet[bestClass] ?? '';
      glyphs.push({ character, position: (step + 0.5) / height, confidence });
    }
  });
  return { glyphs, stepCount: height, omissionProbability };
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}
