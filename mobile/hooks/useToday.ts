import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { toCalendarDate, type CalendarDate } from '@/domain/dates/calendarDate'

/** Today in the phone's time zone. Unlike `useNow`, it renders again only when the day changes. */
export const useToday = (): CalendarDate => useStore(useStores().device, (state) => toCalendarDate(state.now))
