import type { Transaction } from '@homnay/contracts';
import { Card, ListGroup, ListRow, Section, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';

interface ReceiptDetailsProps {
  transaction: Transaction;
}

/** What the scan read. Renders nothing for a transaction that was typed. */
export function ReceiptDetails({ transaction }: ReceiptDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { currency, lineItems, receiptText } = transaction;

  function formatQuantity(quantity: number | null): string | undefined {
    if (quantity === null || quantity === 1) return undefined;
    return t('finance.receipt.quantity', { quantity: formatNumber(quantity, 3) });
  }

  return (
    <>
      {lineItems.length > 0 && (
        <ListGroup title={t('finance.receipt.items')}>
          {lineItems.map(({ name, quantity, amountMinor }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={formatQuantity(quantity)}
              value={formatMoney(amountMinor, currency)}
            />
          ))}
        </ListGroup>
      )}
      {!!receiptText && (
        <Section title={t('finance.receipt.text')}>
          <Card>
            <Text selectable>{receiptText}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
