import type { CurrencyCode } from '@homnay/contracts';
import { Row, Text } from '@homnay/design';
import type { ReactElement } from 'react';

import { useFormatters } from '../../../i18n';

interface AmountLineProps {
  label: string;
  amountMinor: number;
  currency: CurrencyCode;
  muted?: boolean;
}

export function AmountLine({ label, amountMinor, currency, muted }: AmountLineProps): ReactElement {
  const { formatMoney } = useFormatters();
  const textProps = muted ? ({ tone: 'muted' } as const) : ({ variant: 'label' } as const);
  return (
    <Row accessible gap="sm" justify="space-between" wrap>
      <Text {...textProps}>{label}</Text>
      <Text {...textProps} tabular>
        {formatMoney(amountMinor, currency)}
      </Text>
    </Row>
  );
}
