import { Button, Card, SegmentedControl, spacing, Text } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StackScreen } from '../../../components';
import { useRootNavigation } from '../../../routes';
import { getFullText } from '../../draft';
import type { DraftView } from '../../readDraft';
import { ConfirmBar } from '../card';
import { useFieldControls } from '../editors';
import { useScanCommands } from '../useScanCommands';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { DetailsTab } from './DetailsTab';
import { ItemsTab } from './ItemsTab';

type Tab = 'details' | 'items' | 'text';

export function DraftReview({ draft }: { draft: DraftView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { applyEdits } = useScanCommands(draft.scan);
  const controls = useFieldControls(draft);
  const photoControls = controls.filter(control => control.photoTargets.length > 0);
  const [tab, setTab] = useState<Tab>('details');
  const [activeName, setActiveName] = useState(
    (photoControls.find(control => control.isUncertain) ?? photoControls[0])?.name
  );
  const activeControl = photoControls.find(({ name }) => tab === 'details' && name === activeName);

  const itemCount = draft.kind === 'event' ? 0 : draft.items.length;
  const tabs: Tab[] = draft.kind === 'event' ? ['details', 'text'] : ['details', 'items', 'text'];

  return (
    <StackScreen
      title={t(`scan.review.titles.${draft.reading.kind}`)}
      scroll={false}
      footer={
        <ConfirmBar draft={draft}>
          {itemCount > 1 && (
            <Button
              variant="secondary"
              label={t('scan.split.open')}
              flex={0.6}
              onPress={() => navigation.navigate('ScanSplit', { scanId: draft.scan.id })}
            />
          )}
        </ConfirmBar>
      }
    >
      <AnnotatedPhoto
        draft={draft}
        controls={photoControls}
        activeControl={activeControl}
        onPick={applyEdits}
      />
      <SegmentedControl
        label={t('scan.draft.review')}
        options={tabs.map(value => ({
          value,
          label: t(`scan.review.tabs.${value}`, { itemCount }),
        }))}
        value={tab}
        onChange={setTab}
      />
      <ScrollView
        key={tab}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {tab === 'details' && (
          <DetailsTab
            draft={draft}
            controls={controls}
            activeName={activeName}
            onActivate={setActiveName}
          />
        )}
        {tab === 'items' && draft.kind === 'transaction' && <ItemsTab draft={draft} />}
        {tab === 'text' && (
          <Card>
            <Text selectable>{getFullText(draft.reading)}</Text>
          </Card>
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  panelContent: { gap: spacing.sm },
});
