import { MALAY, TAGALOG, TURKISH } from './asian';
import { BALTIC, CROATIAN, CZECH, FINNISH, HUNGARIAN, POLISH, SLOVAK } from './easternEuropean';
import { ENGLISH } from './english';
import { DANISH, DUTCH, GERMAN, NORWEGIAN, SWEDISH } from './germanic';
import { FRENCH, ITALIAN, PORTUGUESE, ROMANIAN, SPANISH } from './romance';
import { VIETNAMESE } from './vietnamese';

export const VOCABULARIES = {
  en: ENGLISH,
  vi: VIETNAMESE,
  de: GERMAN,
  nl: DUTCH,
  sv: SWEDISH,
  da: DANISH,
  no: NORWEGIAN,
  fr: FRENCH,
  es: SPANISH,
  pt: PORTUGUESE,
  it: ITALIAN,
  ro: ROMANIAN,
  pl: POLISH,
  cs: CZECH,
  sk: SLOVAK,
  hr: CROATIAN,
  hu: HUNGARIAN,
  fi: FINNISH,
  baltic: BALTIC,
  tr: TURKISH,
  ms: MALAY,
  tl: TAGALOG,
};

export type VocabularyLanguage = keyof typeof VOCABULARIES;
