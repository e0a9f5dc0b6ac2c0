import { BRANDS } from './brands';
import { CONVERSATIONAL } from './conversational';
import { ENGLISH } from './english';
import { OTHER_LANGUAGES } from './otherLanguages';
import type { CategoryKeywords } from './types';
import { VIETNAMESE } from './vietnamese';

/** Where lists share a keyword, the first list wins. */
export const CATEGORY_KEYWORDS: readonly CategoryKeywords[] = [
  ENGLISH,
  VIETNAMESE,
  BRANDS,
  CONVERSATIONAL,
  ...Object.values(OTHER_LANGUAGES),
];
