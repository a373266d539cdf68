import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import { createWidget, widgetsDirectory } from 'expo-widgets'
import { DARK_COLORS, LIGHT_COLORS } from '@/config/theme.config'
import { toLocalInstant } from '@/domain/dates/calendarDate'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { logError } from '@/utils/logError'
import type { HomeWidgets } from '../HomeWidgets'
import { WIDGET_ARTWORK } from '../widgetArtwork'
import { WIDGET_NAMES } from '../widgetContent'
import IosWidgetLayout from './IosWidgetLayout'

/** WidgetKit renders a whole timeline in advance, within a memory limit. */
const TIMELINE_DAY_COUNT = 60

/** Copies a vehicle's picture to the directory that the widget extension can read. Resolves to its URL, or to ''. */
const shareArtwork = async (bodyType: BodyType): Promise<string> => {
  try {
    const asset = Asset.fromModule(WIDGET_ARTWORK[bodyType])
    const sharedFile = new File(widgetsDirectory, `${asset.hash}.png`)
    if (!sharedFile.exists) {
      const { localUri, uri } = await asset.downloadAsync()
      await new File(localUri ?? uri).copy(sharedFile)
    }
    return sharedFile.uri
  } catch (error) {
    logError(`Sharing the widget artwork of bodyType ${bodyType}`, error)
    return ''
  }
}

export const createIosWidgets = (): HomeWidgets => {
  const widgets = WIDGET_NAMES.map((name) => ({ name, widget: createWidget(name, IosWidgetLayout) }))
  return {
    timelineDayCount: TIMELINE_DAY_COUNT,

    updateWidgets: async (data) => {
      for (const { name, widget } of widgets) {
        const todayContent = data[name][0].content
        const artworkUri = todayContent.layout === 'vehicle' ? await shareArtwork(todayContent.bodyType) : ''
        widget.updateTimeline(
          data[name].map(({ date, content }) => ({
            date: toLocalInstant(date),
            props: { content, artworkUri, lightColors: LIGHT_COLORS, darkColors: DARK_COLORS },
          })),
        )
      }
    },
  }
}
