import type { Box, OcrLine, OcrWord, UprightImage } from '@homnay/contracts';

import {
  getCorners,
  QUARTER_TURN,
  sliceRegion,
  toRegionOffset,
  type Region,
  type Size,
} from './geometry';
import { getLineConfidence, joinGlyphs, type Glyph, type RecognizedLine } from './recognition';
import { clamp } from './statistics';

const ROTATIONS = [0, 90, 180, 270] as const;

/** The coordinate system of the result: the original image, turned so that its text is upright. */
interface UprightFrame {
  image: UprightImage;
  toBox: (region: Region) => Box;
}

export function createUprightFrame(
  bounds: Region,
  originalSize: Size,
  textAngle: number
): UprightFrame {
  const turnCount = Math.round(textAngle / QUARTER_TURN);
  const rotation = ROTATIONS.at(-turnCount % ROTATIONS.length) ?? 0;
  const [width, height] =
    turnCount % 2 === 0
      ? [originalSize.width, originalSize.height]
      : [originalSize.height, originalSize.width];
  const turnedBounds = { ...bounds, angle: turnCount * QUARTER_TURN };
  const scale = originalSize.width / bounds.width;

  return {
    image: { width, height, rotation },
    toBox: region =>
      getCorners(region).map(corner => {
        const [x, y] = toRegionOffset(turnedBounds, corner);
        return [
          clamp(Math.round(x * scale + width / 2), 0, width),
          clamp(Math.round(y * scale + height / 2), 0, height),
        ];
      }) as Box,
  };
}

export function toOcrLine(line: RecognizedLine, frame: UprightFrame): OcrLine {
  const { region, glyphs } = line;
  const halfPitch = 0.5 / glyphs.length;
  const words = splitWords(glyphs).map((word, index, { length }): OcrWord => {
    const positions = word.map(glyph => glyph.position);
    const start = index === 0 ? 0 : Math.min(...positions) - halfPitch;
    const end = index === length - 1 ? 1 : Math.max(...positions) + halfPitch;
    return {
      text: joinGlyphs(word),
      box: frame.toBox(sliceRegion(region, start, end)),
      // One misread digit makes an amount wrong.
      confidence: Math.min(...word.map(glyph => glyph.confidence)),
    };
  });
  return {
    text: words.map(word => word.text).join(' '),
    box: frame.toBox(region),
    confidence: getLineConfidence(line),
    words,
  };
}

function splitWords(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    if (glyph.character === ' ') words.push([]);
    else words.at(-1)?.push(glyph);
  }
  return words.filter(word => word.length > 0);
}
