import { noteSchema, titleSchema, TRANSACTION_TYPES } from '@homnay/contracts';
import { OptionSheet, Sheet, Text } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanEdits } from '../../../database';
import { CategorySheet, WalletSheet } from '../../../finance/ui';
import { CurrencySheet, DateTimeDialog } from '../../../forms';
import type { DraftView, EventDraftView, TransactionDraftView } from '../../readDraft';
import { useScanCommands } from '../useScanCommands';
import { ChoiceChips } from './ChoiceChips';
import { useFieldControls, type Choice, type ScannedFieldName } from './useFieldControls';
import { AmountForm, TextForm } from './ValueForms';

export type FieldName = ScannedFieldName | 'category' | 'wallet' | 'note';

/** A name is in the first rows. The review screen offers every row. */
const MAX_NAME_CHOICE_COUNT = 6;

interface FieldEditorProps {
  draft: DraftView;
  name: FieldName;
  visible: boolean;
  onClose: () => void;
}

interface EditorProps<Draft> {
  draft: Draft;
  name: FieldName;
  choices: Choice[];
  overlayProps: {
    visible: boolean;
    title: string;
    closeLabel: string;
    cancelLabel: string;
    onClose: () => void;
  };
  onEdit: (edits: ScanEdits) => void;
}

/** The sheet or picker of one field. */
export function FieldEditor({ draft, name, visible, onClose }: FieldEditorProps): ReactNode {
  const { t } = useTranslation();
  const { applyEdits } = useScanCommands(draft.scan);
  const choices = useFieldControls(draft).find(control => control.name === name)?.allChoices ?? [];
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

function ValueSheet({
  choices,
  overlayProps,
  onEdit,
  children,
}: EditorProps<DraftView> & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...overlayProps} footer={children}>
      {choices.length > 0 && (
        <>
          <Text tone="muted">{t('scan.review.fromPhoto')}</Text>
          <ChoiceChips choices={choices} onSelect={onEdit} />
        </>
      )}
    </Sheet>
  );
}

function NameSheet(
  props: EditorProps<DraftView> & { name: 'merchant' | 'title'; value: string | null }
): ReactElement {
  const { choices, name, onEdit, overlayProps, value } = props;
  return (
    <ValueSheet {...props} choices={choices.slice(0, MAX_NAME_CHOICE_COUNT)}>
      <TextForm
        label={overlayProps.title}
        schema={titleSchema}
        value={value}
        onSubmit={text => onEdit({ [name]: text })}
      />
    </ValueSheet>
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

function TransactionFieldEditor(props: EditorProps<TransactionDraftView>): ReactNode {
  const { t } = useTranslation();
  const { draft, name, overlayProps, onEdit } = props;
  const type = draft.transactionType.value;
  switch (name) {
    case 'total':
      return (
        <ValueSheet {...props}>
          <AmountForm
            amountMinor={draft.total.value}
            currency={draft.currency.value}
            onSubmit={total => onEdit({ total })}
          />
        </ValueSheet>
      );
    case 'merchant':
      return <NameSheet {...props} name={name} value={draft.merchant.value} />;
    case 'note':
      return (
        <ValueSheet {...props}>
          <TextForm
            label={overlayProps.title}
            schema={noteSchema}
            value={draft.note}
            onSubmit={note => onEdit({ note })}
          />
        </ValueSheet>
      );
    case 'category':
      return (
        <CategorySheet
          {...overlayProps}
          type={type}
          value={draft.categoryId}
          onSelect={categoryId => onEdit({ categoryId })}
        />
      );
    case 'wallet':
      return (
        <WalletSheet
          {...overlayProps}
          value={draft.wallet?.id ?? null}
          onSelect={walletId => onEdit({ walletId })}
        />
      );
    case 'currency':
      return (
        <CurrencySheet
          {...overlayProps}
          value={draft.currency.value}
          onSelect={currency => onEdit({ currency })}
        />
      );
    default:
      return (
        <OptionSheet
          {...overlayProps}
          options={TRANSACTION_TYPES.map(value => ({ value, label: t(`finance.types.${value}`) }))}
          value={type}
          onSelect={transactionType => onEdit({ transactionType })}
        />
      );
  }
}
