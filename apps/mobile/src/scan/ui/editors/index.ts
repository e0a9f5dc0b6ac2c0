export { ChipRow, ChoiceChips } from './ChoiceChips';
export type { FieldName } from './FieldEditor';
export { ItemSheet } from './ItemSheet';
export { useFieldControls, type FieldControl } from './useFieldControls';
export { useFieldEditor, type OpenEditor } from './useFieldEditor';
