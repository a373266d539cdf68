import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import DragHandle from '@/components/DragHandle'
import { useBottomInset } from '@/components/layout/useBottomInset'
import Touchable from '@/components/Touchable'
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLayoutHeight } from '@/hooks/useLayoutHeight'
import { useLocale } from '@/hooks/useLocale'
import DetailsToggle from './DetailsToggle'
import { usePanelDrag } from './usePanelDrag'

/** The MapFrame around a panel limits its height, and keeps the camera clear of its collapsed height. */
export const PanelSpaceContext = createContext({
  maxHeight: 0,
  setCollapsedHeight: (_height: number): void => undefined,
})

interface MapPanelProps {
  header: ReactNode
  /** Visible while the panel is collapsed, as far as it fits. */
  children?: ReactNode
  /** Appears when the user drags the panel up or presses `title`. */
  details?: { title: string; content: ReactNode }
  footer?: ReactNode
}

const MAX_COLLAPSED_RATIO = 0.64
const MIN_BODY_HEIGHT = 96

/** A sheet over the bottom of a map, which stays usable behind it. */
const MapPanel = ({ header, children, details, footer }: MapPanelProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const bottomInset = useBottomInset()
  const { maxHeight, setCollapsedHeight } = useContext(PanelSpaceContext)
  const [headerHeight, measureHeader] = useLayoutHeight()
  const [footerHeight, measureFooter] = useLayoutHeight()
  const [summaryHeight, measureSummary] = useLayoutHeight()
  const [detailsHeight, measureDetails] = useLayoutHeight()

  const fixedHeight = headerHeight + footerHeight
  const limitBodyHeight = (contentHeight: number, panelHeight: number): number =>
    Math.min(contentHeight, Math.max(MIN_BODY_HEIGHT, Math.floor(panelHeight) - fixedHeight))
  const collapsedBodyHeight = limitBodyHeight(summaryHeight, maxHeight * MAX_COLLAPSED_RATIO)
  const expandedBodyHeight = limitBodyHeight(summaryHeight + detailsHeight, maxHeight)
  const canExpand = expandedBodyHeight > collapsedBodyHeight
  const { isExpanded, toggleExpanded, dragGesture, bodyStyle } = usePanelDrag(collapsedBodyHeight, expandedBodyHeight)

  const collapsedHeight = fixedHeight + collapsedBodyHeight
  useEffect(() => setCollapsedHeight(collapsedHeight), [setCollapsedHeight, collapsedHeight])

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <GestureDetector gesture={dragGesture}>
        <View onLayout={measureHeader} style={styles.header}>
          {canExpand && (
            <Touchable
              aria-label={t(isExpanded ? 'map.collapsePanel' : 'map.expandPanel')}
              hitSlop={SPACING.md}
              onPress={toggleExpanded}
              style={styles.handle}
            >
              <DragHandle />
            </Touchable>
          )}
          {header}
        </View>
      </GestureDetector>
      <Animated.View style={bodyStyle}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          <View onLayout={measureSummary}>
            {children}
            {details && <DetailsToggle title={details.title} isExpanded={isExpanded} onPress={toggleExpanded} />}
          </View>
          <View onLayout={measureDetails}>{details?.content}</View>
        </ScrollView>
      </Animated.View>
      <View onLayout={measureFooter} style={{ paddingBottom: bottomInset }}>
        {!!footer && (
          <View style={[styles.footer, canExpand && styles.dividedFooter, { borderColor: colors.outline }]}>
            {footer}
          </View>
        )}
      </View>
    </View>
  )
}

const HANDLE_HEIGHT = 20

const styles = StyleSheet.create({
  panel: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: HANDLE_HEIGHT, paddingBottom: SPACING.md },
  handle: { position: 'absolute', top: 0, alignSelf: 'center', height: HANDLE_HEIGHT },
  body: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  dividedFooter: { paddingTop: SPACING.md, borderTopWidth: 1 },
})

export default MapPanel
