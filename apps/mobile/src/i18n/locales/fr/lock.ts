import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {
  title: 'Homnay est verrouillé',
  message: 'Utilisez votre visage, votre empreinte ou votre code pour continuer.',
  failed: 'Cela n’a pas fonctionné. Réessayez, ou utilisez votre code.',
  unlock: 'Déverrouiller',
  prompt: 'Déverrouiller Homnay',
  usePasscode: 'Utiliser le code',
  setting: 'Verrouillage',
  settingHint:
    'Demande votre visage ou votre empreinte à l’ouverture et après une minute d’absence',
  notEnrolled: 'Configurez d’abord votre visage ou votre empreinte dans les réglages du téléphone',
};
