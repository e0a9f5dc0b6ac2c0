import { Chip } from '@homnay/design';
import { Calendar, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatDay } from '../../../i18n';
import { useToday } from '../../../state';
import { listDateNotices } from '../../draft';
import type { DraftView } from '../../readDraft';
import type { FieldName, OpenEditor } from '../editors';

interface FieldChipProps {
  name: FieldName;
  icon: LucideIcon;
  text: string;
  openEditor: OpenEditor;
}

export function FieldChip({ name, icon, text, openEditor }: FieldChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      icon={icon}
      label={text}
      aria-label={`${t(`scan.fields.${name}`)}, ${text}`}
      onPress={() => openEditor(name)}
    />
  );
}

/** Renders nothing while a prompt shows the date. */
export function DateChip({
  draft,
  openEditor,
}: {
  draft: DraftView;
  openEditor: OpenEditor;
}): ReactElement | null {
  const formatDay = useFormatDay();
  if (listDateNotices(draft, useToday()).length > 0) return null;
  return (
    <FieldChip
      name="date"
      icon={Calendar}
      text={formatDay(draft.date.value)}
      openEditor={openEditor}
    />
  );
}
