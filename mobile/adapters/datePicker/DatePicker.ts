import type { ComponentType } from 'react'
import type { CalendarDate } from '@/domain/dates/calendarDate'
import type { Language } from '@/domain/settings/settings'

export interface DatePickerOptions {
  value: CalendarDate
  minDate?: CalendarDate
  maxDate?: CalendarDate
}

export interface InlineDatePickerProps extends DatePickerOptions {
  label: string
  language: Language
  accentColor: string
  onChange: (date: CalendarDate) => void
}

/** Android has a system dialog, which resolves to null when it is dismissed. iOS has a view that the app presents. */
export type DatePicker =
  | { kind: 'dialog'; selectDate(options: DatePickerOptions): Promise<CalendarDate | null> }
  | { kind: 'inline'; InlineDatePicker: ComponentType<InlineDatePickerProps> }
