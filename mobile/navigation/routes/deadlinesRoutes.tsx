import type { CalendarDate } from '@/domain/dates/calendarDate'
import type { DeadlineType } from '@/domain/deadlines/deadline'
import DeadlineFormScreen from '@/screens/deadlines/DeadlineFormScreen'
import DeadlineScreen from '@/screens/deadlines/DeadlineScreen'
import { RootStack } from '../RootStack'

export type DeadlinesRouteParams = {
  Deadline: { deadlineId: string }
  /** Edits the deadline `deadlineId`. Without it, the other parameters are the initial values of a new one. */
  DeadlineForm: { vehicleId: string; deadlineId?: string; type?: DeadlineType; dueDate?: CalendarDate | null }
}

export const deadlinesRoutes = (
  <>
    <RootStack.Screen name="Deadline" component={DeadlineScreen} />
    <RootStack.Screen name="DeadlineForm" component={DeadlineFormScreen} />
  </>
)
