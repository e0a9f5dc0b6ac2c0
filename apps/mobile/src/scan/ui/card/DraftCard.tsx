import { Button, Card, Column, Row, spacing, Text, Touchable } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../../routes';
import type { DraftView } from '../../readDraft';
import { useFieldEditor } from '../editors';
import { ConfirmBar } from './ConfirmBar';
import { DefectBanner } from './DefectBanner';
import { DiscardButton } from './DiscardButton';
import { EventSummary } from './EventSummary';
import { FieldPrompts } from './FieldPrompts';
import { TransactionSummary } from './TransactionSummary';

export function DraftCard({ draft }: { draft: DraftView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openEditor, editor } = useFieldEditor(draft);
  const { scan } = draft;
  const [nameField, { value: name }] =
    draft.kind === 'event'
      ? (['title', draft.title] as const)
      : (['merchant', draft.merchant] as const);

  return (
    <Card aria-label={t('scan.draft.title')} style={styles.card}>
      <Column>
        <Row gap="sm">
          <Touchable onPress={() => openEditor(nameField)} style={styles.name}>
            <Text variant="subheading" tone={name === null ? 'muted' : 'text'} numberOfLines={2}>
              {name ?? t(`scan.placeholders.${nameField}`)}
            </Text>
          </Touchable>
          <Text variant="caption" tone="muted">
            {t('scan.draft.unsaved')}
          </Text>
        </Row>
        {draft.kind === 'event' ? (
          <EventSummary draft={draft} openEditor={openEditor} />
        ) : (
          <TransactionSummary draft={draft} openEditor={openEditor} />
        )}
      </Column>
      <FieldPrompts draft={draft} openEditor={openEditor} />
      <DefectBanner scan={scan} defects={draft.reading.defects} />
      <ConfirmBar draft={draft}>
        <DiscardButton scan={scan} />
        <Button
          variant="secondary"
          label={t('scan.draft.review')}
          flex={1}
          onPress={() => navigation.navigate('ScanReview', { scanId: scan.id })}
        />
      </ConfirmBar>
      {editor}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  name: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
