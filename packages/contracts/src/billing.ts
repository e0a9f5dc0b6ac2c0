import { z } from 'zod';

import type { Plan } from './account';
import { createTextSchema } from './primitives';

export const CREDIT_COSTS = { chat: 1, voice: 1, ocr: 2 } as const;

export const MONTHLY_CREDIT_GRANTS: Record<Plan, number> = { free: 30, pro: 500, ultra: 2000 };

export const productIdSchema = z.enum([
  'pro_monthly',
  'ultra_monthly',
  'credits_100',
  'credits_500',
]);
export type ProductId = z.infer<typeof productIdSchema>;

type Entitlement =
  { kind: 'plan'; plan: Exclude<Plan, 'free'> } | { kind: 'pack'; credits: number };

export const PRODUCT_ENTITLEMENTS: Record<ProductId, Entitlement> = {
  pro_monthly: { kind: 'plan', plan: 'pro' },
  ultra_monthly: { kind: 'plan', plan: 'ultra' },
  credits_100: { kind: 'pack', credits: 100 },
  credits_500: { kind: 'pack', credits: 500 },
};

/** Body of `POST /billing/verify`, which responds with the account. */
export const purchaseSchema = z.object({
  productId: productIdSchema,
  purchaseToken: createTextSchema(10_000).min(1),
});
export type Purchase = z.infer<typeof purchaseSchema>;
