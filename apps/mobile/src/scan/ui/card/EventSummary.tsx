import { Column, Text } from '@homnay/design';
import { Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import type { EventDraftView } from '../../readDraft';
import { ChipRow, type OpenEditor } from '../editors';
import { DateChip, FieldChip } from './FieldChip';

interface EventSummaryProps {
  draft: EventDraftView;
  openEditor: OpenEditor;
}

export function EventSummary({ draft, openEditor }: EventSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const time = draft.time.value;
  return (
    <Column gap="xs">
      <Text variant="heading">{formatDate(draft.date.value, 'full')}</Text>
      <Text variant="caption" tone="muted">
        {t('scan.draft.eventHint')}
      </Text>
      <ChipRow>
        <DateChip draft={draft} openEditor={openEditor} />
        <FieldChip
          name="time"
          icon={Clock}
          text={time === null ? t('scan.placeholders.time') : formatTime(time)}
          openEditor={openEditor}
        />
      </ChipRow>
    </Column>
  );
}
