import { Banner, Button } from '@homnay/design';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { useIsOnline, useServices } from '../../state';
import { ProductList } from './ProductList';
import { usePurchaseFlow } from './usePurchaseFlow';

interface StoreOffersProps {
  onEntitled: () => void;
}

export function StoreOffers({ onEntitled }: StoreOffersProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, gcTime: 0 });
  const { isPending, errorMessage, buyProduct, restoreProducts } = usePurchaseFlow(onEntitled);

  return (
    <QueryContent query={query}>
      {products => (
        <>
          {products.length === 0 && <Banner message={t('billing.storeUnavailable')} />}
          {!isOnline && <Banner tone="warning" message={t('billing.offline')} />}
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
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
