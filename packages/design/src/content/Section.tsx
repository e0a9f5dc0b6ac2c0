import type { PropsWithChildren, ReactElement } from 'react';

import { Column, Text } from '../primitives';

/** One or more cards below a small heading. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Column gap="sm">
      {!!title && (
        <Text variant="caption" tone="muted" headingLevel={2}>
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}
