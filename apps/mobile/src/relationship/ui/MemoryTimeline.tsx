import type { Memory } from '@homnay/contracts';
import { Badge, Card, Column, Icon, radii, Row, spacing, Text, useTheme } from '@homnay/design';
import { Circle, Star } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components';
import { useFormatters } from '../../i18n';
import { Photo } from '../../media/ui';
import { useRootNavigation } from '../../routes';
import { useStoreQuery } from '../../state';
import { listMemories } from '../queries';

/** `header` scrolls with the memories. */
export function MemoryTimeline({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const query = useStoreQuery(['memories'], listMemories);
  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => <MemoryItem memory={item} />}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          <Text variant="subheading" headingLevel={2}>
            {t('relationship.memories.title')}
          </Text>
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => (
            <Card>
              <Text tone="muted">{t('relationship.memories.empty')}</Text>
            </Card>
          )}
        </QueryContent>
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function MemoryItem({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { id, title, date, note, photoUrl, milestone } = memory;
  return (
    <Row gap="sm" align="stretch">
      <Column gap="sm" align="center" style={styles.axis}>
        <Icon icon={milestone ? Star : Circle} size="sm" tone={milestone ? 'warning' : 'muted'} />
        <View style={[styles.line, { backgroundColor: colors.border }]} />
      </Column>
      <Card flex={1} gap="xs" onPress={() => navigation.navigate('MemoryEditor', { memoryId: id })}>
        <Row gap="sm" justify="space-between" wrap style={styles.dateRow}>
          <Text variant="caption" tone="muted">
            {formatDate(date)}
          </Text>
          {milestone && <Badge tone="warning" label={t('relationship.memories.milestone')} />}
        </Row>
        <Text variant="subheading">{title}</Text>
        {!!note && <Text tone="muted">{note}</Text>}
        {photoUrl !== null && <Photo mediaUrl={photoUrl} style={styles.photo} />}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  axis: { marginBottom: -spacing.md, paddingTop: spacing.lg + spacing.xs },
  line: { flex: 1, width: 2 },
  dateRow: { minHeight: spacing.xl },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.control, marginTop: spacing.sm, width: '100%' },
});
