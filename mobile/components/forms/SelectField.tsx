import { useState, type ReactElement } from 'react'
import type { OptionListProps } from '../overlays/OptionList'
import PickerSheet from '../overlays/PickerSheet'
import PressableField from './PressableField'

export interface SelectFieldProps<Value> extends OptionListProps<Value> {
  error?: string
  isDisabled?: boolean
  /** Shown when `value` is not among `options`. */
  fallbackText?: string
}

const SelectField = <Value,>({
  error,
  isDisabled,
  fallbackText = '',
  ...listProps
}: SelectFieldProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = listProps.options.find((option) => option.value === listProps.value)
  return (
    <>
      <PressableField
        label={listProps.label}
        text={selectedOption?.label ?? fallbackText}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...listProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}

export default SelectField
