import { Chip, Row, spacing } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScanEdits } from '../../../database';
import type { Choice } from './useFieldControls';

interface ChoiceChipsProps {
  choices: Choice[];
  onSelect: (edits: ScanEdits) => void;
  /** Further chips. */
  children?: ReactNode;
}

/** A chip's touch target is taller than the chip, so the rows need no gap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

export function ChoiceChips({ choices, onSelect, children }: ChoiceChipsProps): ReactElement {
  return (
    <ChipRow>
      {choices.map(({ label, isSelected, edits }) => (
        <Chip key={label} label={label} selected={isSelected} onPress={() => onSelect(edits)} />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
});
