import type { DrinkLog } from '@homnay/contracts';
import { getTimePart } from '@homnay/core';
import { Card, IconButton, ListRow, SwipeableRow, Text, useToast } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, useDisclosure, useSaveMutation } from '../../components';
import { buildDelete } from '../../database';
import { useFormatters } from '../../i18n';
import { useSession, useStoreQuery, useToday } from '../../state';
import { listDrinks } from '../queries';
import { DRINK_ICONS } from './drinkIcons';
import { DrinkSheet } from './DrinkSheet';
import { useSaveDrink } from './useSaveDrink';

export function DrinkList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useStoreQuery(['drinks', today], db => listDrinks(db, today));
  return (
    <Card title={t('hydration.log.title')} gap="xs">
      <QueryContent query={query} skeletonRowCount={1}>
        {drinks =>
          drinks.length === 0 ? (
            <Text tone="muted">{t('hydration.log.empty')}</Text>
          ) : (
            drinks.map(drink => <DrinkRow key={drink.id} drink={drink} />)
          )
        }
      </QueryContent>
    </Card>
  );
}

function DrinkRow({ drink }: { drink: DrinkLog }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { store } = useSession();
  const showToast = useToast();
  const sheet = useDisclosure();
  const name = t(`hydration.drinks.${drink.drinkType}`);
  const time = formatTime(getTimePart(drink.loggedAt));

  const { mutate: saveDrink } = useSaveDrink();
  const { mutate: deleteDrink } = useSaveMutation(async () => {
    // A deleted id cannot be written again, so Undo saves the other fields under a new one.
    const { id, ...fields } = drink;
    await store.writeRecords([buildDelete('drinkLog', id)]);
    showToast({
      message: t('hydration.log.deleted', { drink: name }),
      action: { label: t('hydration.log.undo'), onPress: () => saveDrink(fields) },
    });
  });

  return (
    <>
      <SwipeableRow deleteAction={{ label: t('common.delete'), onPress: () => deleteDrink() }}>
        <ListRow
          icon={DRINK_ICONS[drink.drinkType]}
          title={name}
          subtitle={time}
          value={t('hydration.volume', { volumeMl: drink.volumeMl })}
          onPress={sheet.open}
          trailing={
            <IconButton
              icon={Trash2}
              iconSize="md"
              label={t('hydration.log.delete', { drink: name, time })}
              onPress={() => deleteDrink()}
            />
          }
        />
      </SwipeableRow>
      <DrinkSheet {...sheet.overlayProps} drink={drink} />
    </>
  );
}
