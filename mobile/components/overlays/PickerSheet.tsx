import type { ReactElement } from 'react'
import OptionList, { type OptionListProps } from './OptionList'
import Sheet from './Sheet'

interface PickerSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean
  onClose: () => void
}

const MAX_FITTED_OPTION_COUNT = 7

const PickerSheet = <Value,>({ isVisible, onClose, onChange, ...listProps }: PickerSheetProps<Value>): ReactElement => {
  const selectValue = (value: Value): void => {
    onClose()
    onChange(value)
  }
  return (
    <Sheet
      title={listProps.label}
      isVisible={isVisible}
      onClose={onClose}
      isTall={listProps.isSearchable || listProps.options.length > MAX_FITTED_OPTION_COUNT}
    >
      <OptionList {...listProps} onChange={selectValue} />
    </Sheet>
  )
}

export default PickerSheet
