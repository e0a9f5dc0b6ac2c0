import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon, Row, Text } from '../primitives';
import type { StatusTone } from '../tokens';
import { STATUS_ICONS } from './statusIcons';

interface StatusLineProps {
  message: string;
  tone?: StatusTone;
  icon?: LucideIcon;
}

export function StatusLine({
  message,
  tone = 'muted',
  icon = STATUS_ICONS[tone],
}: StatusLineProps): ReactElement {
  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} gap="xs">
      <Icon icon={icon} size="xs" tone={tone} />
      <Text variant="caption" tone={tone}>
        {message}
      </Text>
    </Row>
  );
}
