import { isWholeUnitCurrency } from '@homnay/core';
import { Chip, Column, EmptyState, spacing } from '@homnay/design';
import { MessageCircle } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useProfile } from '../../profile';

const EXAMPLE_KEYS = ['expense', 'drink', 'reminder', 'query'] as const;

interface ChatIntroductionProps {
  onSelectExample: (text: string) => void;
}

export function ChatIntroduction({ onSelectExample }: ChatIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const amount = isWholeUnitCurrency(useProfile().baseCurrency) ? '45k' : '12.50';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Column align="center">
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title')}
          message={t('chat.empty.message')}
        />
        {EXAMPLE_KEYS.map(key => {
          const example = t(`chat.empty.examples.${key}`, { amount });
          return <Chip key={key} label={example} onPress={() => onSelectExample(example)} />;
        })}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
