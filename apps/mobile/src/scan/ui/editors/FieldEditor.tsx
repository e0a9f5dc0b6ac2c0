import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanEdits } from '../../../database';
import { DateTimeDialog } from '../../../forms';
import type { DraftView, EventDraftView } from '../../readDraft';
import { useScanCommands } from '../useScanCommands';
import type { EditorProps, FieldName } from './editorProps';
import { TransactionFieldEditor } from './TransactionFieldEditor';
import { useFieldControls } from './useFieldControls';
import { NameSheet } from './ValueSheets';

interface FieldEditorProps {
  draft: DraftView;
  name: FieldName;
  visible: boolean;
  onClose: () => void;
}

/** The sheet or picker of one field. */
export function FieldEditor({ draft, name, visible, onClose }: FieldEditorProps): ReactNode {
  const { t } = useTranslation();
  const { applyEdits } = useScanCommands(draft.scan);
  const control = useFieldControls(draft).find(field => field.name === name);
  // Every amount fits in a sheet. For a name, the review screen offers the remaining rows.
  const choices = (name === 'total' ? control?.allChoices : control?.suggestions) ?? [];
  const overlayProps = {
    visible,
    title: t(`scan.fields.${name}`),
    closeLabel: t('common.close'),
    cancelLabel: t('common.cancel'),
    onClose,
  };

  function submitEdits(edits: ScanEdits): void {
    onClose();
    applyEdits(edits);
  }

  if (name === 'date') {
    return (
      <DateTimeDialog
        {...overlayProps}
        mode="date"
        value={draft.date.value}
        onSelect={date => applyEdits({ date })}
      />
    );
  }
  const editorProps = { name, choices, overlayProps, onEdit: submitEdits };
  return draft.kind === 'event' ? (
    <EventFieldEditor {...editorProps} draft={draft} />
  ) : (
    <TransactionFieldEditor {...editorProps} draft={draft} />
  );
}

function EventFieldEditor(props: EditorProps<EventDraftView>): ReactNode {
  const { draft, name, overlayProps, onEdit } = props;
  if (name === 'title') return <NameSheet {...props} name={name} value={draft.title.value} />;
  return (
    <DateTimeDialog
      {...overlayProps}
      mode="time"
      value={draft.time.value}
      onSelect={time => onEdit({ time })}
    />
  );
}
