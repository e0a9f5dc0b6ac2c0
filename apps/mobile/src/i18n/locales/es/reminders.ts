import type { reminders as source } from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof source> = {
  permission: {
    message: 'Permite las notificaciones para recibir tus recordatorios.',
    allow: 'Permitir',
  },
  water: { title: 'Hora de beber agua', body: 'Un vaso ahora te acerca a tu meta.' },
  anniversary: {
    title: 'Feliz aniversario',
    body_one: 'Llevas {{count}} año con {{partnerName}}.',
    body_many: 'Llevas {{count}} de años con {{partnerName}}.',
    body_other: 'Llevas {{count}} años con {{partnerName}}.',
  },
  dayMark: {
    title: 'Un día para celebrar',
    body: 'Hoy es tu día {{count, number}} con {{partnerName}}.',
  },
  refresh: {
    title: 'Sigue recibiendo tus recordatorios',
    body: 'Abre Homnay para ver lo pendiente y programar los próximos recordatorios.',
  },
};
