import { z } from 'zod';

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

/** Corners in pixels of the upright image: top left, top right, bottom right, bottom left. */
export const boxSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Box = z.infer<typeof boxSchema>;

/** The upright image is the photo after its EXIF orientation, turned clockwise by `rotation`. */
export const uprightImageSchema = z.object({
  width: z.int().positive(),
  height: z.int().positive(),
  rotation: z.literal([0, 90, 180, 270]),
});
export type UprightImage = z.infer<typeof uprightImageSchema>;

export const imageDefectSchema = z.enum(['blurred', 'dark', 'cropped']);
export type ImageDefect = z.infer<typeof imageDefectSchema>;

export interface OcrWord {
  text: string;
  box: Box;
  /** In [0, 1]. */
  confidence: number;
}

/** One detected run of text. `text` is `words` joined by spaces. A printed row can hold several. */
export interface OcrLine extends OcrWord {
  words: OcrWord[];
}

export interface OcrResult {
  image: UprightImage;
  lines: OcrLine[];
  defects: ImageDefect[];
}
