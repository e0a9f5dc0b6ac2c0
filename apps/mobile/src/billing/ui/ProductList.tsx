import { planSchema, PRODUCT_ENTITLEMENTS, type Plan, type ProductId } from '@homnay/contracts';
import { Badge, Button, Column, ListGroup, ListRow, Section, spacing } from '@homnay/design';
import { Coins } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Product } from '../../native';
import { useAccount } from '../../profile';
import { PlanCard } from './PlanCard';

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
        variant={PRODUCT_ENTITLEMENTS[id].kind === 'plan' ? 'primary' : 'secondary'}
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
      <Section title={t('billing.plansTitle')}>
        {planSchema.options.map(plan => (
          <PlanCard key={plan} plan={plan} action={renderPlanAction(plan)} />
        ))}
      </Section>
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
                trailing={<Column style={styles.packButton}>{renderBuyButton(pack, title)}</Column>}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  packButton: { paddingVertical: spacing.sm },
});
