import { Chip, Column, spacing, StatusLine } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatters } from '../../../i18n';
import { useToday } from '../../../state';
import { listDateNotices } from '../../draft';
import type { DraftView } from '../../readDraft';
import { ChoiceChips, useFieldControls, type FieldControl, type OpenEditor } from '../editors';
import { useScanCommands } from '../useScanCommands';

const MAX_SUGGESTION_COUNT = 3;

interface FieldPromptsProps {
  draft: DraftView;
  openEditor: OpenEditor;
}

/** Names the uncertain fields, and offers their alternatives. */
export function FieldPrompts({ draft, openEditor }: FieldPromptsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { applyEdits } = useScanCommands(draft.scan);
  const dateNotices = listDateNotices(draft, useToday());

  function listMessages({ name, isUncertain, text }: FieldControl): string[] {
    if (name === 'date') {
      const month = formatDate(draft.date.value, 'monthYear');
      return dateNotices.map(notice => t(`scan.dateNotices.${notice}`, { month }));
    }
    if (text === null) return name === 'total' ? [t('scan.prompts.missingTotal')] : [];
    return isUncertain ? [t(`scan.prompts.${name}`)] : [];
  }

  return useFieldControls(draft).map(control => {
    const { name, suggestions, text } = control;
    const messages = listMessages(control);
    if (messages.length === 0) return null;
    return (
      <Column key={name} role="group" aria-label={t(`scan.fields.${name}`)}>
        {messages.map(message => (
          <StatusLine key={message} tone="warning" message={message} />
        ))}
        {/* One line per prompt keeps the amount and Confirm together on a small screen. */}
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          <ChoiceChips choices={suggestions.slice(0, MAX_SUGGESTION_COUNT)} onSelect={applyEdits} />
          <Chip
            label={t(text === null ? 'scan.placeholders.total' : 'scan.prompts.other')}
            onPress={() => openEditor(name)}
          />
        </ScrollView>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  // Cancels the card's padding, so that chips scroll to its edges.
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
