import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useDependencies } from '@/context/RuntimeContext'
import type { CalendarDate } from '@/domain/dates/calendarDate'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import ActionButton from '../ActionButton'
import Sheet from '../overlays/Sheet'
import PressableField from './PressableField'

interface DateFieldProps {
  label: string
  /** With null, the field is empty and the picker opens on today. */
  value: CalendarDate | null
  onChange: (date: CalendarDate) => void
  minDate?: CalendarDate
  maxDate?: CalendarDate
  error?: string
}

/** A field whose date is chosen in the platform's own picker. */
const DateField = ({ label, value, onChange, error, ...range }: DateFieldProps): ReactElement => {
  const colors = useColors()
  const { t, language, formatDate } = useLocale()
  const { datePicker } = useDependencies()
  const today = useToday()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [draftDate, setDraftDate] = useState(today)

  const [openPicker] = useAsyncAction(async () => {
    if (datePicker.kind === 'inline') {
      setDraftDate(value ?? today)
      setIsSheetOpen(true)
      return
    }
    const date = await datePicker.selectDate({ value: value ?? today, ...range })
    if (date) {
      onChange(date)
    }
  }, 'common.actionFailed')

  const confirmDraft = (): void => {
    setIsSheetOpen(false)
    onChange(draftDate)
  }

  return (
    <>
      <PressableField
        label={label}
        text={value ? formatDate(value) : ''}
        error={error}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {datePicker.kind === 'inline' && (
        <Sheet title={label} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          <ScrollView bounces={false} contentContainerStyle={styles.picker}>
            <datePicker.InlineDatePicker
              {...range}
              label={label}
              language={language}
              accentColor={colors.primary}
              value={draftDate}
              onChange={setDraftDate}
            />
          </ScrollView>
          <ActionButton label={t('common.done')} onPress={confirmDraft} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
})

export default DateField
