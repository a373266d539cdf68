import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { toCalendarDate, toLocalInstant, type CalendarDate } from '@/domain/dates/calendarDate'
import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from './DatePicker'

const MONDAY = 1

const toNativeOptions = ({
  value,
  minDate,
  maxDate,
}: DatePickerOptions): { value: Date; minimumDate?: Date; maximumDate?: Date } => ({
  value: toLocalInstant(value),
  minimumDate: minDate ? toLocalInstant(minDate) : undefined,
  maximumDate: maxDate ? toLocalInstant(maxDate) : undefined,
})

const selectDate = (options: DatePickerOptions): Promise<CalendarDate | null> =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...toNativeOptions(options),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => resolve(toCalendarDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  )

const InlineDatePicker = ({
  label,
  language,
  accentColor,
  onChange,
  ...options
}: InlineDatePickerProps): ReactElement => (
  <DateTimePicker
    {...toNativeOptions(options)}
    mode="date"
    display="inline"
    accessibilityLabel={label}
    locale={language}
    accentColor={accentColor}
    onValueChange={(_event, date) => onChange(toCalendarDate(date))}
  />
)

export const createDeviceDatePicker = (): DatePicker =>
  Platform.OS === 'android' ? { kind: 'dialog', selectDate } : { kind: 'inline', InlineDatePicker }
