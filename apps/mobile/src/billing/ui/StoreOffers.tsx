import { Banner, Button } from '@homnay/design';
import { useQuery } from '@tanstack/react-query';
import { WifiOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { useIsOnline, useServices } from '../../state';
import { ProductList } from './ProductList';
import type { PurchaseFlow } from './usePurchaseFlow';

type StoreOffersProps = Omit<PurchaseFlow, 'errorMessage'>;

export function StoreOffers({
  isPending,
  buyProduct,
  restoreProducts,
}: StoreOffersProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, gcTime: 0 });

  return (
    <QueryContent query={query}>
      {products => (
        <>
          {products.length === 0 && <Banner message={t('billing.storeUnavailable')} />}
          {!isOnline && <Banner tone="warning" icon={WifiOff} message={t('billing.offline')} />}
          <ProductList products={products} disabled={isPending || !isOnline} onBuy={buyProduct} />
          {products.length > 0 && (
            <Button
              variant="ghost"
              label={t('billing.restore')}
              loading={isPending}
              disabled={!isOnline}
              onPress={restoreProducts}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
