import { Button, IconButton } from '@homnay/design';
import { Pencil, Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, StackScreen } from '../components';
import { LoveCounterSummary, MemoryTimeline, useLoveCounter } from '../relationship/ui';
import type { RootScreenProps } from '../routes';

export function LoveCounterScreen({ navigation }: RootScreenProps<'LoveCounter'>): ReactElement {
  const { t } = useTranslation();
  const query = useLoveCounter();
  const openSetup = (): void => navigation.navigate('LoveCounterSetup');
  return (
    <StackScreen
      title={t('relationship.title')}
      scroll={false}
      padded={false}
      actions={
        query.data && (
          <IconButton icon={Pencil} label={t('relationship.setup.edit')} onPress={openSetup} />
        )
      }
      footer={
        <Button
          variant={query.data === null ? 'secondary' : 'primary'}
          icon={Plus}
          label={t('relationship.memories.add')}
          onPress={() => navigation.navigate('MemoryEditor')}
        />
      }
    >
      <MemoryTimeline
        header={
          <QueryContent query={query}>
            {counter => <LoveCounterSummary counter={counter} onSetUp={openSetup} />}
          </QueryContent>
        }
      />
    </StackScreen>
  );
}
