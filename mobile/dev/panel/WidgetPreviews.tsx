import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import SectionHeader from '@/components/SectionHeader'
import Touchable from '@/components/Touchable'
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'
import AndroidWidgetLayout from '@/widgets/android/AndroidWidgetLayout'
import { WIDGET_NAMES, type WidgetName } from '@/widgets/widgetContent'
import { linkControls } from '../standIns/simulatedIncomingLinks'
import { widgetDataStore } from '../standIns/simulatedWidgets'
import { renderWidgetElement } from './renderWidgetElement'

const WIDGET_HEIGHT = 160
const WIDE_WIDGET_NAMES: WidgetName[] = ['GarageWidget', 'CalendarWidget']

/** The Android widgets, in a browser. A phone shows them on its home screen. */
const WidgetPreviews = (): ReactElement | null => {
  const colors = useColors()
  const data = useStore(widgetDataStore)
  const [gridWidth, measureGrid] = useLayoutWidth()
  if (!data) {
    return null
  }

  const renderPreview = (name: WidgetName): ReactElement => {
    const { content } = data[name][0]
    const width = WIDE_WIDGET_NAMES.includes(name) ? gridWidth : (gridWidth - SPACING.md) / 2
    const size = { width, height: WIDGET_HEIGHT }
    return (
      <Touchable
        key={name}
        onPress={() => linkControls.setState({ pendingUrl: content.url })}
        style={[styles.widget, size]}
      >
        {renderWidgetElement(<AndroidWidgetLayout content={content} colors={colors} {...size} />)}
      </Touchable>
    )
  }

  return (
    <>
      <SectionHeader title="Home-screen widgets" />
      <View role="group" aria-label="Home-screen widgets" onLayout={measureGrid} style={styles.grid}>
        {gridWidth > 0 && WIDGET_NAMES.map(renderPreview)}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  widget: { borderRadius: RADIUS.sheet, boxShadow: FLOATING_SHADOW },
})

export default WidgetPreviews
