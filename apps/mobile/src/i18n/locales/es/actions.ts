import type { actions as source } from '../en/actions';
import type { Translation } from '../translation';

export const actions: Translation<typeof source> = {
  card: 'Registro guardado',
  undo: 'Deshacer',
  removed: 'Este registro se ha eliminado',
  expense: 'Gasto de {{amount}}',
  income: 'Ingreso de {{amount}}',
  wallet: '{{name}}',
  walletCreated: 'No tenías cartera, así que se ha creado “{{name}}”',
  drink: '{{name}} {{volumeMl, number}} ml',
  memory: 'Recuerdo',
};
