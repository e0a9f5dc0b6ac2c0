import type { UseMutationResult } from '@tanstack/react-query';

import { useSaveMutation } from '../../components';
import { buildUpsert } from '../../database';
import { useSession } from '../../state';
import { buildDrinkLog, type DrinkFields } from '../drinkLog';

export function useSaveDrink(): UseMutationResult<void, Error, DrinkFields> {
  const session = useSession();
  return useSaveMutation((fields: DrinkFields) =>
    session.store.writeRecords([buildUpsert('drinkLog', buildDrinkLog(session, fields))])
  );
}
