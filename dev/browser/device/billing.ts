import { productIdSchema, type ProductId, type Purchase } from '@homnay/contracts';

import type { Billing, Observable, PurchaseResult } from '../../../apps/mobile/src/native';
import { createFakePurchase } from '../../server/client';
import type { DeviceSettings } from './settings';
import { createPersistentState } from './storage';

const PRICES: Record<ProductId, string> = {
  pro_monthly: '$2.99',
  ultra_monthly: '$7.99',
  credits_100: '$0.99',
  credits_500: '$3.99',
};

export function createBilling(settings: Observable<DeviceSettings>): Billing {
  const history = createPersistentState<{ purchases: Purchase[] }>('device:billing', {
    purchases: [],
  });
  const products = productIdSchema.options.map(id => ({ id, price: PRICES[id] }));
  const isAvailable = (): boolean => settings.getValue().billing !== 'unavailable';

  function purchaseProduct(productId: ProductId): PurchaseResult {
    const status = settings.getValue().billing;
    if (status !== 'purchased') return { status: status === 'cancelled' ? status : 'failed' };
    const purchase = createFakePurchase(productId);
    history.updateValue({ purchases: [...history.getValue().purchases, purchase] });
    return { status, purchase };
  }

  return {
    getProducts: () => Promise.resolve(isAvailable() ? products : []),
    purchase: productId => Promise.resolve(purchaseProduct(productId)),
    restore: () => Promise.resolve(isAvailable() ? history.getValue().purchases : []),
  };
}
