import type { reminders as source } from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof source> = {
  permission: {
    message: 'Autorisez les notifications pour recevoir vos rappels.',
    allow: 'Autoriser',
  },
  water: {
    title: 'C’est l’heure d’un verre d’eau',
    body: 'Un verre de plus vous rapproche de votre objectif.',
  },
  anniversary: {
    title: 'Joyeux anniversaire à vous deux',
    body_one: '{{partnerName}} et vous êtes ensemble depuis {{count}} an.',
    body_many: '{{partnerName}} et vous êtes ensemble depuis {{count}} d’années.',
    body_other: '{{partnerName}} et vous êtes ensemble depuis {{count}} ans.',
  },
  dayMark: {
    title: 'Un jour à fêter',
    body: 'C’est votre {{count, number}}e jour avec {{partnerName}}.',
  },
  refresh: {
    title: 'Ne manquez pas vos rappels',
    body: 'Ouvrez Homnay pour voir ce qui vous attend et programmer vos prochains rappels.',
  },
};
