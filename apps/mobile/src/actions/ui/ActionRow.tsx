import { Button, Column, IconTile, Row, spacing, Text, Touchable } from '@homnay/design';
import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface ActionRowProps {
  title: string;
  /** Empty values are left out. */
  details: (string | null)[];
  onOpen: () => void;
  onEdit: () => void;
  /** Absent once the action can no longer be undone. */
  onUndo?: () => void;
}

export function ActionRow({
  title,
  details,
  onOpen,
  onEdit,
  onUndo,
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="flex-end" wrap>
      <Touchable onPress={onOpen} style={styles.summary}>
        <IconTile icon={Check} tone="success" />
        <Column flex={1}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
      <Row>
        {onUndo && <Button variant="ghost" label={t('actions.undo')} onPress={onUndo} />}
        <Button variant="ghost" label={t('common.edit')} onPress={onEdit} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap to their own line when they would leave the summary less than flexBasis.
  summary: {
    alignItems: 'center',
    flexBasis: 180,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
  },
});
