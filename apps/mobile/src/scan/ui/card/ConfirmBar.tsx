import { Button, Column, Row, StatusLine } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftView } from '../../readDraft';
import { confirmDraft } from '../../saveDraft';
import { useScanCommands } from '../useScanCommands';
import { DuplicateWarning } from './DuplicateWarning';

interface ConfirmBarProps {
  draft: DraftView;
  /** The buttons before Confirm. */
  children?: ReactNode;
}

/** Confirm always appears with the duplicate warning that a tap on it acknowledges. */
export function ConfirmBar({ draft, children }: ConfirmBarProps): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(draft.scan);
  const { blocker, duplicate } = draft;
  const options = { t, acknowledgedDuplicateId: duplicate?.id };
  return (
    <Column gap="sm">
      <DuplicateWarning draft={draft} />
      {blocker && <StatusLine message={t(`scan.outcomes.${blocker}`)} />}
      <Row gap="sm" align="stretch">
        {children}
        <Button
          variant={duplicate ? 'secondary' : 'primary'}
          label={t(duplicate ? 'scan.duplicates.confirm' : 'scan.draft.confirm')}
          disabled={blocker !== null}
          flex={1}
          onPress={() =>
            runCommand((transaction, scan) => confirmDraft(transaction, scan, options))
          }
        />
      </Row>
    </Column>
  );
}
