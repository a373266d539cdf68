import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { DARK_COLORS, LIGHT_COLORS } from '@/config/theme.config'
import type { HomeWidgets } from '../HomeWidgets'
import { WIDGET_NAMES, type WidgetEntry } from '../widgetContent'
import AndroidWidgetLayout from './AndroidWidgetLayout'

const renderToday = ([{ content }]: WidgetEntry[], { width, height }: WidgetInfo): WidgetRepresentation => ({
  light: <AndroidWidgetLayout content={content} colors={LIGHT_COLORS} width={width} height={height} />,
  dark: <AndroidWidgetLayout content={content} colors={DARK_COLORS} width={width} height={height} />,
})

export const androidWidgets: HomeWidgets = {
  timelineDayCount: 1,

  updateWidgets: async (data) => {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderToday(data[widgetName], widgetInfo) })
    }
  },

  registerDataSource: (loadData) =>
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      const widgetName = WIDGET_NAMES.find((name) => name === widgetInfo.widgetName)
      if (widgetName && widgetAction !== 'WIDGET_DELETED') {
        renderWidget(renderToday((await loadData())[widgetName], widgetInfo))
      }
    }),
}
