import { createStore } from 'zustand'
import type { HomeWidgets } from '@/widgets/HomeWidgets'
import type { WidgetData } from '@/widgets/widgetContent'

/** The data that the app last sent to its widgets, which the developer panel draws. */
export const widgetDataStore = createStore<WidgetData | null>(() => null)

export const simulatedWidgets: HomeWidgets = {
  timelineDayCount: 1,
  updateWidgets: async (data) => widgetDataStore.setState(data, true),
}
