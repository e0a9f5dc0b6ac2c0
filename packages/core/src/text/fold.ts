// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS: Partial<Record<string, string>> = { đ: 'd', ð: 'd', ı: 'i', ł: 'l', ø: 'o' };

// Code points of the Arabic, Persian, Devanagari, Bengali and Thai zero.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const ASCII_PUNCTUATION: Partial<Record<string, string>> = {
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '‘': "'",
  '’': "'",
  '٫': '.',
  '٬': ',',
};

/** Lower-cases `text` and removes diacritics, so that `Đổ xăng` matches `do xang`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[đðıłø]/g, letter => BASE_LETTERS[letter] ?? letter);
}

function normalizeCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  if (zero !== undefined) return String(codePoint - zero);
  const compatible = character === 'İ' ? 'I' : character.normalize('NFKC');
  return compatible.length === 1 ? (ASCII_PUNCTUATION[compatible] ?? compatible) : character;
}

/**
 * Lower-cases `text` and maps digits, spaces and punctuation to ASCII. Diacritics stay. Every
 * character keeps its index, so a match in the result is also a span of `text`.
 */
export function normalizeCharacters(text: string): string {
  return text.replace(/[^ -~]/g, normalizeCharacter).toLowerCase();
}
