/** The props of a control that selects one of several values. */
export interface ChoiceProps<Value extends string | number> {
  /** Names the whole control for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}
