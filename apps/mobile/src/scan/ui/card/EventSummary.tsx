import { Column, FittedText, Text, Touchable } from '@homnay/design';
import { Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatDay, useFormatters } from '../../../i18n';
import type { EventDraftView } from '../../readDraft';
import { ChipRow, type OpenEditor } from '../editors';
import { FieldChip } from './FieldChip';

interface EventSummaryProps {
  draft: EventDraftView;
  openEditor: OpenEditor;
}

export function EventSummary({ draft, openEditor }: EventSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const day = formatDay(draft.date.value);
  const time = draft.time.value;
  return (
    <Column gap="xs">
      <Touchable aria-label={`${t('scan.fields.date')}, ${day}`} onPress={() => openEditor('date')}>
        <FittedText>{day}</FittedText>
      </Touchable>
      <Text variant="caption" tone="muted">
        {t('scan.draft.eventHint')}
      </Text>
      <ChipRow>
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
