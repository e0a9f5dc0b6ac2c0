import { Badge, Button, IconButton, ListGroup, ListRow, SwitchRow, Text } from '@homnay/design';
import { Pencil } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinanceLabels } from '../../../finance/ui';
import { useToday } from '../../../state';
import { listDateNotices } from '../../draft';
import type { DraftView } from '../../readDraft';
import { BreakdownStatus, DraftRateField } from '../card';
import { useFieldEditor, type FieldControl, type FieldName } from '../editors';
import { useScanCommands } from '../useScanCommands';

/** The total, merchant and date. The currency and the type are rarely wrong, so they come last. */
const LEADING_FIELD_COUNT = 3;

interface DetailsTabProps {
  draft: DraftView;
  controls: FieldControl[];
  activeName: FieldControl['name'] | undefined;
  onActivate: (name: FieldControl['name']) => void;
}

export function DetailsTab({
  draft,
  controls,
  activeName,
  onActivate,
}: DetailsTabProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryName } = useFinanceLabels();
  const { applyEdits } = useScanCommands(draft.scan);
  const { openEditor, editor } = useFieldEditor(draft);
  const hasDateNotice = listDateNotices(draft, useToday()).length > 0;

  function renderRow(name: FieldName, text: string | null, control?: FieldControl): ReactElement {
    const title = t(`scan.fields.${name}`);
    const needsCheck = name === 'date' ? hasDateNotice : control?.isUncertain;
    const editField = (): void => openEditor(name);
    const interactionProps = control?.photoTargets.length
      ? {
          selected: name === activeName,
          trailing: (
            <IconButton
              icon={Pencil}
              iconSize="sm"
              label={t('scan.review.editField', { field: title })}
              onPress={editField}
            />
          ),
          onPress: () => onActivate(control.name),
        }
      : { chevron: true, onPress: editField };
    return (
      <ListRow
        key={name}
        {...interactionProps}
        variant="field"
        title={title}
        badge={needsCheck && <Badge tone="warning" label={t('scan.review.check')} />}
        value={text ?? undefined}
      />
    );
  }

  const scannedRows = controls.map(control => renderRow(control.name, control.text, control));
  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        {t('scan.review.hint')}
      </Text>
      {draft.kind === 'event' ? (
        <>
          <ListGroup>
            {scannedRows}
            <SwitchRow
              label={t('scan.placeholders.time')}
              value={draft.time.value === null}
              onChange={isAllDay => (isAllDay ? applyEdits({ time: null }) : openEditor('time'))}
            />
          </ListGroup>
          <Button
            variant="ghost"
            label={t('scan.text.toTransaction')}
            onPress={() => applyEdits({ isTransaction: true })}
          />
        </>
      ) : (
        <>
          <ListGroup>
            {scannedRows.slice(0, LEADING_FIELD_COUNT)}
            {renderRow('category', getCategoryName(draft.categoryId))}
            {renderRow('wallet', draft.wallet?.name ?? t('finance.wallets.cash'))}
            {renderRow('note', draft.note)}
            {scannedRows.slice(LEADING_FIELD_COUNT)}
          </ListGroup>
          <BreakdownStatus draft={draft} />
          <DraftRateField draft={draft} />
          {draft.scan.edits.isTransaction && (
            <Button
              variant="ghost"
              label={t('scan.text.fromTransaction')}
              onPress={() => applyEdits({ isTransaction: false })}
            />
          )}
        </>
      )}
      {editor}
    </>
  );
}
