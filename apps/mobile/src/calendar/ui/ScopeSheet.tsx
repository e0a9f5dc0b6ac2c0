import type { CalendarEvent } from '@homnay/contracts';
import { listEditScopes, type EditScope, type EventEdit } from '@homnay/core';
import { OptionSheet } from '@homnay/design';
import { Calendar, Repeat } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const SCOPE_ICONS = { occurrence: Calendar, series: Repeat };

interface ScopeSheetProps {
  visible: boolean;
  closeLabel: string;
  event: CalendarEvent;
  /** Null for a deletion. */
  edit: EventEdit | null;
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

/** Asks whether a change is for one occurrence or for all. */
export function ScopeSheet({ event, edit, ...sheetProps }: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      title={t(edit ? 'calendar.scope.saveTitle' : 'calendar.scope.deleteTitle')}
      options={listEditScopes(event, edit ?? event).map(value => ({
        value,
        icon: SCOPE_ICONS[value],
        label: t(`calendar.scope.${value}`),
      }))}
    />
  );
}
