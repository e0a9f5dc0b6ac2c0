import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text, type Action } from '../primitives';
import { spacing } from '../tokens';

interface StepperProps {
  label: string;
  previous: Action;
  next: Action;
}

export function Stepper({ label, previous, next }: StepperProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton icon={ChevronLeft} tone="text" {...previous} />
      <Text variant="label" align="center" aria-live="polite">
        {label}
      </Text>
      <IconButton icon={ChevronRight} tone="text" {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the arrows, rather than their touch targets, with the edges of the content.
  stepper: { marginHorizontal: -spacing.md },
});
