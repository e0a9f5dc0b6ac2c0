import type { Candidate, DraftField } from '@homnay/contracts';

/** A field of a draft after the user's edit. */
export interface Field<Value> extends Candidate<Value> {
  isUncertain: boolean;
  /** The distinct values that the scan proposed, best first. */
  suggestions: NonNullable<Value>[];
  /** Every value in the image that the field can take. */
  candidates: Candidate<NonNullable<Value>>[];
}

export function resolveField<Value>(
  scannedField: DraftField<Value>,
  editedValue: Value | undefined,
  candidates: Field<Value>['candidates'] = []
): Field<Value> {
  const { value, boxes, isConfident, alternatives } = scannedField;
  const readings: Candidate<Value>[] = [scannedField, ...alternatives];
  const suggestions = [...new Set(readings.flatMap(reading => reading.value ?? []))];
  if (editedValue === undefined) {
    return { value, boxes, isUncertain: !isConfident, suggestions, candidates };
  }

  const findSourceBoxes = (sources: Candidate<Value>[]): Field<Value>['boxes'] =>
    sources.filter(source => source.value === editedValue).flatMap(source => source.boxes);
  const candidateBoxes = findSourceBoxes(candidates);
  return {
    value: editedValue,
    boxes: candidateBoxes.length > 0 ? candidateBoxes : findSourceBoxes(readings),
    isUncertain: false,
    suggestions,
    candidates,
  };
}

/** The suggestions, and then the other distinct values in the image. */
export function listFieldValues<Value>({
  suggestions,
  candidates,
}: Field<Value>): NonNullable<Value>[] {
  return [...new Set([...suggestions, ...candidates.map(({ value }) => value)])];
}

/** Appends `values` to the suggestions, and puts the field's own value first. */
export function addSuggestions<Value>(
  field: Field<Value>,
  values: NonNullable<Value>[]
): Field<Value> {
  const suggestions = [field.value, ...field.suggestions, ...values].flatMap(value => value ?? []);
  return { ...field, suggestions: [...new Set(suggestions)] };
}
