import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../primitives';
import { spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { Card } from './Card';

interface ListGroupProps {
  title?: string;
  divided?: boolean;
  children: ReactNode;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

export function ListGroup({ title, divided = true, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {!!title && (
        <Text variant="caption" tone="muted" headingLevel={2}>
          {title}
        </Text>
      )}
      <Card gap="none" style={divided ? styles.divided : styles.undivided}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {divided && rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  divided: { paddingVertical: spacing.none },
  undivided: { paddingVertical: spacing.sm },
});
