import type { WidgetData } from './widgetContent'

/** The widgets on the phone's home screen. */
export interface HomeWidgets {
  /** The number of days that a timeline must cover. It is 1 where the system requests fresh data by itself. */
  timelineDayCount: number
  updateWidgets(data: WidgetData): Promise<void>
  /** Registers the source of data for the updates that the system requests while the app is closed. */
  registerDataSource?(loadData: () => Promise<WidgetData>): void
}
