import type { PhraseList } from '@homnay/core';

/** Labels that say what the amount beside them is. */
type AmountTag =
  | 'amountDue' // Names the final amount beyond doubt: `grand total`, `to pay`.
  | 'total'
  | 'amount' // Names the final amount only where no total does.
  | 'fare' // Like `amount`, and also names what was bought.
  | 'subtotal'
  | 'discount'
  | 'tax'
  | 'tip'
  | 'fee'
  | 'rounding'
  | 'paid'
  | 'cash'
  | 'card'
  | 'ewallet'
  | 'transfer'
  | 'change'
  | 'balance' // What is due, the change or what is left, depending on the document.
  | 'accountBalance'
  | 'quantity'
  | 'unitPrice'
  | 'informational' // Points, limits, penalties and other amounts that were not paid.
  | 'suggestion' // Suggested tips.
  | 'including'
  | 'excluding';

/** Words that identify a party, or a row that is not a party's name. */
type PartyTag =
  | 'legalForm'
  | 'businessType'
  | 'seller' // The merchant's name follows.
  | 'buyer'
  | 'payee'
  | 'payer'
  | 'name'
  | 'memo'
  | 'bank'
  | 'address'
  | 'contact'
  | 'reference' // Numbers of tills, orders and tax registrations; staff names.
  | 'dining' // Like `reference`, where only a restaurant prints it.
  | 'greeting';

/** Words that identify the kind of document. */
type DocumentTag =
  | 'receiptTitle'
  | 'itemHeading'
  | 'paymentScreen'
  | 'sent'
  | 'received'
  | 'failure' // No money moved.
  | 'refund'
  | 'event'
  | 'eventTitle' // The event's title follows.
  | 'menu';

type DateTag = 'date' | 'otherDate' | 'start' | 'end' | 'yesterday';

/** A `neutral` phrase identifies the language, and hides shorter phrases inside it. */
export type Tag = AmountTag | PartyTag | DocumentTag | DateTag | 'neutral';

/** Matching ignores case, diacritics, spaces and punctuation. A phrase can have several tags. */
export type Vocabulary = Partial<Record<Tag, PhraseList>>;
