import type { billing as source } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof source> = {
  title: 'Planes y créditos',
  credits_one: '{{count, number}} crédito',
  credits_many: '{{count, number}} de créditos',
  credits_other: '{{count, number}} créditos',
  costs:
    'Un mensaje cuesta {{chat}} crédito y un escaneo, {{ocr}}. Lo que anotas a mano siempre es gratis.',
  outOfCredits: 'No te quedan créditos',
  plansTitle: 'Planes',
  packsTitle: 'Recargas',
  plans: { free: 'Gratis', pro: 'Pro', ultra: 'Ultra' },
  currentPlan: 'Plan actual',
  monthlyCredits: '{{credits, number}} créditos al mes',
  scanPriority: 'Prioridad al escanear',
  packBenefits: 'No caducan nunca',
  monthlyPrice: '{{price}}/mes',
  buy: 'Comprar {{product}} por {{price}}',
  restore: 'Restaurar compras',
  storeUnavailable:
    'Las compras aún no están disponibles. Los créditos de tu plan se renuevan al inicio de cada mes.',
  offline: 'Necesitas conexión para comprar.',
  outcomes: {
    purchased: '¡Gracias! Ya tienes tus créditos.',
    restored: 'Compras restauradas',
    nothingToRestore: 'No hay compras que restaurar',
    failed: 'La compra no se ha completado y no se te ha cobrado. Inténtalo de nuevo.',
    unverified: 'No se ha podido confirmar la compra. Toca Restaurar compras para reintentarlo.',
  },
};
