import type { Box, DraftField, TransactionDraft } from '@homnay/contracts';

export function buildTestBox(top: number): Box {
  return [
    [10, top],
    [90, top],
    [90, top + 20],
    [10, top + 20],
  ];
}

export function buildTestField<Value>(
  value: Value,
  overrides: Partial<DraftField<Value>> = {}
): DraftField<Value> {
  return { value, boxes: [buildTestBox(0)], isConfident: true, alternatives: [], ...overrides };
}

export function buildTestItems(...amountsMinor: number[]): TransactionDraft['lineItems'] {
  return amountsMinor.map((amountMinor, itemIndex) => ({
    name: `Item ${itemIndex}`,
    quantity: null,
    amountMinor,
    boxes: [],
  }));
}

export function buildTestReading(overrides: Partial<TransactionDraft> = {}): TransactionDraft {
  return {
    kind: 'receipt',
    image: { width: 100, height: 200, rotation: 0 },
    defects: [],
    rows: [
      { value: 'PHỞ HÒA', boxes: [buildTestBox(0)] },
      { value: 'Tổng 87.000', boxes: [buildTestBox(40)] },
    ],
    transactionType: buildTestField('expense'),
    currency: buildTestField('VND'),
    total: buildTestField(87_000),
    date: buildTestField('2027-03-10'),
    merchant: buildTestField('PHỞ HÒA'),
    subtotal: buildTestField(null),
    discount: buildTestField(null),
    tax: buildTestField(null),
    tip: buildTestField(null),
    paymentMethod: null,
    categoryKey: 'food',
    lineItems: buildTestItems(60_000, 27_000),
    amounts: [],
    dates: [],
    ...overrides,
  };
}
