import { toCalendarDate } from '@/domain/dates/calendarDate'
import { LOCALES } from '@/lang/locale'
import type { Runtime } from '@/runtime/createRuntime'
import { buildWidgetData } from './buildWidgetData'
import type { WidgetData } from './widgetContent'

/** The widgets' data for the current state of the stores. */
export const readWidgetData = ({ dependencies: { clock, homeWidgets }, stores }: Runtime): WidgetData =>
  buildWidgetData(
    {
      locale: LOCALES[stores.settings.getState().language],
      today: toCalendarDate(clock.getNow()),
      vehicles: stores.garage.getState().vehicles,
      valuations: stores.valuation.getState().valuations,
      deadlines: stores.deadlines.getState().deadlines,
    },
    homeWidgets.timelineDayCount,
  )
