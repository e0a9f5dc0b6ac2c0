import { Chip, Column, StatusLine } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import { useToday } from '../../../state';
import { getDateNotice } from '../../draft';
import type { DraftView } from '../../readDraft';
import { ChoiceChips, useFieldControls, type FieldControl, type OpenEditor } from '../editors';
import { useScanCommands } from '../useScanCommands';

const MAX_SUGGESTION_COUNT = 3;

interface FieldPromptsProps {
  draft: DraftView;
  openEditor: OpenEditor;
}

/** Says in words which fields need a look, and offers their alternatives. */
export function FieldPrompts({ draft, openEditor }: FieldPromptsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { applyEdits } = useScanCommands(draft.scan);
  const dateNotice = getDateNotice(draft, useToday());

  function getMessage({ name, isUncertain, text }: FieldControl): string | null {
    if (name === 'date') {
      return (
        dateNotice &&
        t(`scan.dateNotices.${dateNotice}`, { month: formatDate(draft.date.value, 'monthYear') })
      );
    }
    if (text === null) return name === 'total' ? t('scan.prompts.missingTotal') : null;
    return isUncertain ? t(`scan.prompts.${name}`) : null;
  }

  return useFieldControls(draft).map(control => {
    const { name, suggestions, text } = control;
    const message = getMessage(control);
    if (message === null) return null;
    return (
      <Column key={name} role="group" aria-label={t(`scan.fields.${name}`)}>
        <StatusLine tone="warning" message={message} />
        <ChoiceChips choices={suggestions.slice(0, MAX_SUGGESTION_COUNT)} onSelect={applyEdits}>
          <Chip
            label={t(text === null ? 'scan.placeholders.total' : 'scan.prompts.other')}
            onPress={() => openEditor(name)}
          />
        </ChoiceChips>
      </Column>
    );
  });
}
