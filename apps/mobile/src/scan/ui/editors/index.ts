export { ChipRow, ChoiceChips } from './ChoiceChips';
export type { FieldName } from './editorProps';
export { ItemSheet } from './ItemSheet';
export { useFieldControls, type FieldControl } from './useFieldControls';
export { useFieldEditor, type OpenEditor } from './useFieldEditor';
