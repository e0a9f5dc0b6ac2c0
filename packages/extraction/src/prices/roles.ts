import type { Tag } from '../vocabulary';

/** What an amount is, according to its label. */
export type Role =
  | 'amountDue'
  | 'total'
  | 'amount'
  | 'subtotal'
  | 'discount'
  | 'tax'
  | 'tip'
  | 'fee'
  | 'rounding'
  | 'cash'
  | 'paid'
  | 'change'
  | 'balance'
  | 'quantity'
  | 'informational';

export const TOTAL_ROLES: readonly Role[] = ['amountDue', 'total'];
export const PAYMENT_ROLES: readonly Role[] = ['cash', 'paid'];
export const ADJUSTMENT_ROLES: readonly Role[] = ['discount', 'tax', 'tip', 'fee', 'rounding'];

/** The first entry with a tag of the label decides, so `Total discount` is a discount. */
const ROLE_PRECEDENCE: readonly (readonly [Role, ...Tag[]])[] = [
  ['informational', 'informational', 'accountBalance', 'suggestion', 'unitPrice'],
  ['change', 'change'],
  ['subtotal', 'subtotal'],
  ['discount', 'discount'],
  ['rounding', 'rounding'],
  ['tax', 'tax'],
  ['tip', 'tip'],
  ['fee', 'fee'],
  ['amountDue', 'amountDue'],
  ['quantity', 'quantity'],
  ['balance', 'balance'],
  ['cash', 'cash'],
  ['paid', 'paid', 'card', 'ewallet', 'transfer'],
  ['total', 'total'],
  ['amount', 'amount', 'fare', 'refund', 'sent', 'received'],
];

const SUM_TAGS: readonly Tag[] = ['amountDue', 'total', 'amount', 'subtotal'];

/** `tags` are those of a label, in reading order. `hasNumber` says whether the label holds one. */
export function resolveRole(tags: readonly Tag[], hasNumber: boolean): Role | null {
  const sumIndex = tags.findIndex(tag => SUM_TAGS.includes(tag));
  if (sumIndex >= 0 && tags.includes('excluding')) return 'subtotal';

  // In `Total incl. VAT` and `Total, VAT included`, the tax only qualifies the total.
  const isQualified = sumIndex >= 0 && tags.indexOf('including') > sumIndex;
  const ownTags = isQualified
    ? tags.filter((tag, index) => index < sumIndex || SUM_TAGS.includes(tag))
    : tags;
  const [role = null] =
    ROLE_PRECEDENCE.find(([, ...roleTags]) => roleTags.some(tag => ownTags.includes(tag))) ?? [];

  // In `Total 3 items 12.50`, the quantity is the number inside the label.
  if (role === 'quantity' && hasNumber) return tags.includes('total') ? 'amount' : null;
  return role;
}
