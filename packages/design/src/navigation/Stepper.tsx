import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text, type Action } from '../primitives';

interface StepAction extends Action {
  disabled?: boolean;
}

interface StepperProps {
  label: string;
  previous: StepAction;
  next: StepAction;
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
  stepper: { maxWidth: '100%' },
});
