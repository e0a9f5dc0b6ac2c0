import { ListRow, OptionSheet, type Option } from '@homnay/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useDisclosure } from '../../components';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        chevron
        onPress={sheet.open}
      />
      <OptionSheet {...sheet.overlayProps} {...sheetProps} />
    </>
  );
}
