import type { ReactElement } from 'react'
import type { DatePicker, InlineDatePickerProps } from '@/adapters/datePicker/DatePicker'
import { CONTROL_HEIGHT, RADIUS, SPACING, TEXT_STYLES } from '@/config/theme.config'
import { useIsDarkMode } from '@/hooks/useColors'

const InlineDatePicker = ({
  label,
  value,
  minDate,
  maxDate,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactElement => (
  <input
    type="date"
    required
    aria-label={label}
    defaultValue={value}
    min={minDate ?? '1900-01-01'}
    max={maxDate ?? '2100-12-31'}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={{
      boxSizing: 'border-box',
      width: '100%',
      height: CONTROL_HEIGHT,
      padding: SPACING.md,
      border: `2px solid ${accentColor}`,
      borderRadius: RADIUS.control,
      fontFamily: TEXT_STYLES.input.fontFamily,
      fontSize: TEXT_STYLES.input.fontSize,
      colorScheme: useIsDarkMode() ? 'dark' : 'light',
    }}
  />
)

export const browserDatePicker: DatePicker = { kind: 'inline', InlineDatePicker }
