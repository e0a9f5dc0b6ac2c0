import {
  MONTHLY_CREDIT_GRANTS,
  planSchema,
  PRODUCT_ENTITLEMENTS,
  type Plan,
  type ProductId,
} from '@homnay/contracts';
import { Badge, Button, ListGroup, ListRow } from '@homnay/design';
import { Coins, Crown, Leaf, Zap, type LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../native';
import { useAccount } from '../../profile';

const PLAN_ICONS: Record<Plan, LucideIcon> = { free: Leaf, pro: Zap, ultra: Crown };

interface ProductListProps {
  products: Product[];
  disabled: boolean;
  onBuy: (productId: ProductId) => void;
}

export function ProductList({ products, disabled, onBuy }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const offers = products.map(product => ({ ...product, ...PRODUCT_ENTITLEMENTS[product.id] }));
  const packs = offers.filter(offer => offer.kind === 'pack');

  function renderBuyButton({ id, price }: Product, productName: string): ReactElement {
    return (
      <Button
        label={price}
        aria-label={t('billing.buy', { product: productName, price })}
        disabled={disabled}
        onPress={() => onBuy(id)}
      />
    );
  }

  function renderPlanAction(plan: Plan): ReactNode {
    if (plan === account.plan) return <Badge tone="success" label={t('billing.currentPlan')} />;
    const product = offers.find(offer => offer.kind === 'plan' && offer.plan === plan);
    if (!product) return null;
    const price = t('billing.monthlyPrice', { price: product.price });
    return renderBuyButton({ ...product, price }, t(`billing.plans.${plan}`));
  }

  return (
    <>
      <ListGroup title={t('billing.plansTitle')}>
        {planSchema.options.map(plan => (
          <ListRow
            key={plan}
            icon={PLAN_ICONS[plan]}
            title={t(`billing.plans.${plan}`)}
            subtitle={t(plan === 'free' ? 'billing.freeBenefits' : 'billing.paidBenefits', {
              credits: MONTHLY_CREDIT_GRANTS[plan],
            })}
            trailing={renderPlanAction(plan)}
          />
        ))}
      </ListGroup>
      {packs.length > 0 && (
        <ListGroup title={t('billing.packsTitle')}>
          {packs.map(pack => {
            const title = t('billing.credits', { count: pack.credits });
            return (
              <ListRow
                key={pack.id}
                icon={Coins}
                title={title}
                subtitle={t('billing.packBenefits')}
                trailing={renderBuyButton(pack, title)}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
