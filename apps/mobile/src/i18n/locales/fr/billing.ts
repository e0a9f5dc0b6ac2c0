import type { billing as source } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof source> = {
  title: 'Offres et crédits',
  credits_one: '{{count, number}} crédit',
  credits_many: '{{count, number}} de crédits',
  credits_other: '{{count, number}} crédits',
  costs:
    'Un message coûte {{chat}} crédit et un scan en coûte {{ocr}}. La saisie à la main est toujours gratuite.',
  outOfCredits: 'Vous n’avez plus de crédits',
  plansTitle: 'Offres',
  packsTitle: 'Recharges',
  plans: { free: 'Gratuit', pro: 'Pro', ultra: 'Ultra' },
  currentPlan: 'Actuelle',
  monthlyCredits: '{{credits, number}} crédits par mois',
  scanPriority: 'Scans prioritaires',
  packBenefits: 'Ils n’expirent jamais',
  monthlyPrice: '{{price}}/mois',
  buy: 'Acheter {{product}} pour {{price}}',
  restore: 'Restaurer les achats',
  storeUnavailable:
    'Les achats ne sont pas encore disponibles. Les crédits de votre offre sont renouvelés au début de chaque mois.',
  offline: 'Les achats nécessitent une connexion.',
  outcomes: {
    purchased: 'Merci ! Vos crédits sont disponibles.',
    restored: 'Vos achats sont restaurés',
    nothingToRestore: 'Aucun achat à restaurer',
    failed: 'L’achat n’a pas abouti et rien n’a été débité. Réessayez.',
    unverified:
      'Votre achat n’a pas pu être confirmé. Touchez Restaurer les achats pour réessayer.',
  },
};
