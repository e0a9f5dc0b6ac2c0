import type { Transaction } from '@homnay/contracts';
import { Card, Column, ListGroup, ListRow, Text } from '@homnay/design';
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
        <Column gap="sm">
          <Text variant="caption" tone="muted" headingLevel={2}>
            {t('finance.receipt.text')}
          </Text>
          <Card>
            <Text selectable>{receiptText}</Text>
          </Card>
        </Column>
      )}
    </>
  );
}
