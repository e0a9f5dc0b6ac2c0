import { createConversation } from './conversation';
import type { ParserContext } from './interpretation';
import { normalizeMessage } from './normalization';

/** Reach each intent in each form that patterns compile for: English, accented and unaccented. */
const MESSAGES = [
  'lunch 45k yesterday, drank 300ml of tea, dentist friday at 3pm, remind me to call at 5pm',
  'how much did I spend last month?',
  'hôm qua ăn trưa 45k, uống 300ml trà, họp 3h chiều mai, nhắc tôi gọi điện lúc 5h',
  'tháng trước tiêu bao nhiêu?',
  'hom qua an trua 45k, uong 300ml tra, hop 3h chieu mai, nhac toi goi dien luc 5h',
  'coffee 30k',
];

const CONTEXT: ParserContext = {
  now: '2027-01-01T12:00',
  today: '2027-01-01',
  language: 'en',
  region: null,
  baseCurrency: 'VND',
  personality: 'friendly',
  wallets: [],
  categories: [],
  openDraft: null,
};

/** Compiles the common patterns, which would otherwise delay the first messages of a process. */
export function warmUpParser(): void {
  const conversation = createConversation([], CONTEXT);
  // V8 compiles an expression to bytecode on its first run, and to machine code on its second.
  for (const text of [...MESSAGES, ...MESSAGES]) {
    conversation.interpretMessage(normalizeMessage(text));
  }
}
