import type { ScanEdits } from '../../../database';
import type { Choice, ScannedFieldName } from './useFieldControls';

export type FieldName = ScannedFieldName | 'category' | 'wallet' | 'note';

export interface EditorProps<Draft> {
  draft: Draft;
  name: FieldName;
  choices: Choice[];
  overlayProps: {
    visible: boolean;
    title: string;
    closeLabel: string;
    cancelLabel: string;
    onClose: () => void;
  };
  onEdit: (edits: ScanEdits) => void;
}
