import { hasTag, type Row } from '../document';
import type { Price } from '../prices';

/** A row of a tax table whose rate, base and tax agree. */
export interface TaxLine {
  tax: Price;
  grossValue: number;
}

const MAX_TAX_RATE = 30;
const MAX_COLUMN_COUNT = 4;
const RATE_PATTERN = /(?<![\d.,])\d\d?(?:[.,]\d{1,3})?(?![\d.,])/g;

function listRates({ text }: Row): number[] {
  return Array.from(text.matchAll(RATE_PATTERN), ([literal]) => Number(literal.replace(',', '.')))
    .filter(rate => rate > 0 && rate <= MAX_TAX_RATE)
    .slice(0, 2);
}

function isTaxOf(taxValue: number, netValue: number, rate: number): boolean {
  return taxValue > 0 && Math.abs((netValue * rate) / 100 - taxValue) <= 1;
}

function parseTaxLine(row: Row, rowPrices: readonly Price[]): TaxLine[] {
  if (rowPrices.length > MAX_COLUMN_COUNT) return [];
  const rates = listRates(row);
  // Ten of an item look like a base and its tax, except that the smaller amount comes first.
  const isMarked = row.text.includes('%') || hasTag(row, ['tax']);
  const lines = rowPrices.flatMap((tax, taxIndex) =>
    rowPrices
      .slice(0, isMarked ? undefined : taxIndex)
      .flatMap(base => [base.value, base.value - tax.value])
      .filter(
        netValue => netValue > tax.value && rates.some(rate => isTaxOf(tax.value, netValue, rate))
      )
      .map(netValue => ({ tax, grossValue: netValue + tax.value }))
  );
  return lines.slice(0, 1);
}

export function findTaxLines(prices: readonly Price[]): TaxLine[] {
  const rows = new Set(
    prices
      .filter(price => !price.isLastInRow && price.role !== 'informational')
      .map(({ row }) => row)
  );
  return [...rows].flatMap(row =>
    parseTaxLine(
      row,
      prices.filter(price => price.row === row)
    )
  );
}

/** True if the tax in `tax`, at the rate in its row, is what `grossValue` would include. */
export function isIncludedTax(tax: Price, grossValue: number): boolean {
  return listRates(tax.row).some(rate => isTaxOf(tax.value, grossValue - tax.value, rate));
}
