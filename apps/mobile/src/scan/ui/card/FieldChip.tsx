import { Chip } from '@homnay/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
