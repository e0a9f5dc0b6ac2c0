import type { LineItem } from '@homnay/contracts';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';

const QUANTITY_DECIMALS = 3;

export function useFormatItemName(): (item: LineItem) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return ({ name, quantity }) => {
    const prefix =
      quantity === null || quantity === 1 ? '' : `${formatNumber(quantity, QUANTITY_DECIMALS)} × `;
    return prefix + (name || t('scan.items.unnamed'));
  };
}
