import { MONTHLY_CREDIT_GRANTS, type Plan } from '@homnay/contracts';
import { Card, Icon, IconTile, Row, Text } from '@homnay/design';
import { Check, Crown, Leaf, Zap, type LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PLAN_ICONS: Record<Plan, LucideIcon> = { free: Leaf, pro: Zap, ultra: Crown };

interface PlanCardProps {
  plan: Plan;
  /** The purchase button, or the badge of the current plan. */
  action: ReactNode;
}

export function PlanCard({ plan, action }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="md">
          <IconTile icon={PLAN_ICONS[plan]} />
          <Text variant="subheading" headingLevel={3}>
            {t(`billing.plans.${plan}`)}
          </Text>
        </Row>
        {action}
      </Row>
      <Benefit text={t('billing.monthlyCredits', { credits: MONTHLY_CREDIT_GRANTS[plan] })} />
      {plan !== 'free' && <Benefit text={t('billing.scanPriority')} />}
    </Card>
  );
}

function Benefit({ text }: { text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={Check} size="sm" tone="success" />
      <Text>{text}</Text>
    </Row>
  );
}
