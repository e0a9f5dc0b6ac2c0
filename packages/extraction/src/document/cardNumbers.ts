import { sumValues } from '../ranking';

const VISIBLE_DIGIT_COUNT = 4;

// Digits in a card's grouping are masked without a checksum, which one misread digit would fail.
const GROUPED_NUMBER =
  /(?<!\d[:.,]?)(?:[2-69]\d{3}(?:[ -]\d{4}){3}(?:[ -]\d{3}(?![.,]))?|3\d{3}[ -]\d{6}[ -]\d{4,5})(?!\d)/g;
// Shorter runs are product barcodes. 9704 is Vietnam's domestic scheme.
const DIGIT_RUN = /(?<!\d[:.,]?)(?=[2-6]|9704)(?:\d{14,19}|(?:\d{4} ?){3}\d{4})(?!\d)/g;

function hasValidChecksum(cardNumber: string): boolean {
  const digits = Array.from(cardNumber.replaceAll(' ', ''), Number).reverse();
  const terms = digits.map((digit, index) => digit * (index % 2 === 0 ? 1 : 2));
  return sumValues(terms.map(term => (term > 9 ? term - 9 : term))) % 10 === 0;
}

function maskDigits(cardNumber: string): string {
  const hiddenPart = cardNumber.slice(0, -VISIBLE_DIGIT_COUNT).replace(/\d/g, '*');
  return hiddenPart + cardNumber.slice(-VISIBLE_DIGIT_COUNT);
}

/** Hides all but the last four digits of card numbers. The length of `text` does not change. */
export function maskCardNumbers(text: string): string {
  return text
    .replace(GROUPED_NUMBER, maskDigits)
    .replace(DIGIT_RUN, digits => (hasValidChecksum(digits) ? maskDigits(digits) : digits));
}
