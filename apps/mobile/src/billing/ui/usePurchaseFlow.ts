import type { ProductId } from '@homnay/contracts';
import { useToast } from '@homnay/design';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../state';
import { purchaseProduct, restorePurchases, type PurchaseOutcome } from '../purchases';

export interface PurchaseFlow {
  isPending: boolean;
  errorMessage: string | null;
  buyProduct: (productId: ProductId) => void;
  restoreProducts: () => void;
}

/** Calls `onEntitled` once the server has confirmed a purchase or a restore. */
export function usePurchaseFlow(onEntitled: () => void): PurchaseFlow {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: (productId: ProductId | null) =>
      productId ? purchaseProduct(session, productId) : restorePurchases(session),
  });

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome === 'cancelled' || outcome === 'failed') return;
    showToast({ message: t(`billing.outcomes.${outcome}`) });
    if (outcome !== 'nothingToRestore') onEntitled();
  }

  const failure = isError ? 'unverified' : data;
  return {
    isPending,
    errorMessage:
      failure === 'unverified' || failure === 'failed' ? t(`billing.outcomes.${failure}`) : null,
    buyProduct: productId => mutate(productId, { onSuccess: handleOutcome }),
    restoreProducts: () => mutate(null, { onSuccess: handleOutcome }),
  };
}
