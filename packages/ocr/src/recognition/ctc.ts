import type { Matrix } from '../inference';

const BLANK_CLASS = 0;

export interface Glyph {
  character: string;
  /** Horizontal center as a fraction of the line's width. */
  position: number;
  confidence: number;
}

/** Greedy CTC decoding of one row of class probabilities per time step. */
export function decodeGlyphs({ data, width, height }: Matrix, alphabet: string[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let previousClass = BLANK_CLASS;
  for (let step = 0; step < height; step++) {
    const probabilities = data.subarray(step * width, (step + 1) * width);
    const bestClass = findMaxIndex(probabilities);
    const confidence = probabilities[bestClass] ?? 0;
    const lastGlyph = glyphs.at(-1);
    if (bestClass !== BLANK_CLASS) {
      if (lastGlyph && bestClass === previousClass) {
        lastGlyph.confidence = Math.max(lastGlyph.confidence, confidence);
        lastGlyph.position += 0.5 / height;
      } else {
        const character = alphabet[bestClass] ?? '';
        glyphs.push({ character, position: (step + 0.5) / height, confidence });
      }
    }
    previousClass = bestClass;
  }
  return glyphs;
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}
