export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { PickerField } from './PickerField';
export { RadioGroup, type Option } from './RadioGroup';
export { SegmentedControl } from './SegmentedControl';
export { SwitchRow } from './SwitchRow';
export { TextField, type TextFieldProps } from './TextField';
