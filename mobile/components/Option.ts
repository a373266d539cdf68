export interface Option<Value> {
  value: Value
  label: string
}

/** The props of a control that selects one of `options`. */
export interface SingleChoiceProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}
