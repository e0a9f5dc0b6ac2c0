import { Chip, Row, spacing } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScanEdits } from '../../../database';
import type { Choice } from './useFieldControls';

interface ChoiceChipsProps {
  choices: Choice[];
  onSelect: (edits: ScanEdits) => void;
}

/** A chip's touch target is taller than the chip, so the rows need no gap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

export function ChoiceChips({ choices, onSelect }: ChoiceChipsProps): ReactNode {
  return choices.map(({ label, isSelected, edits }) => (
    <Chip key={label} label={label} selected={isSelected} onPress={() => onSelect(edits)} />
  ));
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
});
