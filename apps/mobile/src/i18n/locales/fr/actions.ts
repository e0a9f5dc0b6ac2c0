import type { actions as source } from '../en/actions';
import type { Translation } from '../translation';

export const actions: Translation<typeof source> = {
  card: 'Élément enregistré',
  undo: 'Annuler',
  removed: 'Cet élément a été supprimé',
  expense: 'Dépense de {{amount}}',
  income: 'Revenu de {{amount}}',
  wallet: '{{name}}',
  walletCreated: 'Vous n’aviez pas de portefeuille : « {{name}} » a été créé',
  drink: '{{name}} {{volumeMl, number}} ml',
  memory: 'Souvenir',
};
