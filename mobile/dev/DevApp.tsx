import { useState, type ReactElement } from 'react'
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import App from '@/App'
import { DARK_COLORS, FLOATING_SHADOW, SPACING } from '@/config/theme.config'
import { RuntimeContext } from '@/context/RuntimeContext'
import { useColors } from '@/hooks/useColors'
import type { Runtime } from '@/runtime/createRuntime'
import DeveloperPanel from './panel/DeveloperPanel'

interface DevAppProps {
  runtime: Runtime
}

const MIN_WIDE_WINDOW_WIDTH = 820

/** The app with the developer panel: beside a phone-sized frame in a wide browser window, else behind an edge handle. */
const DevApp = ({ runtime }: DevAppProps): ReactElement => {
  const colors = useColors()
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH && Platform.OS === 'web'
  const [isPanelOpen, setIsPanelOpen] = useState(false)

  return (
    <View style={[styles.fill, isWide && styles.desktop, { backgroundColor: colors.surfaceMuted }]}>
      <View style={isWide ? styles.phone : styles.fill}>
        <App runtime={runtime} />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={[isWide ? styles.sidePanel : styles.overlayPanel, { backgroundColor: colors.background }]}>
          <RuntimeContext value={runtime}>
            <DeveloperPanel onClose={isWide ? undefined : () => setIsPanelOpen(false)} />
          </RuntimeContext>
        </View>
      )}
      {!isWide && !isPanelOpen && (
        <Pressable
          role="button"
          aria-label="Developer panel"
          hitSlop={{ left: 8 }}
          onPress={() => setIsPanelOpen(true)}
          style={[styles.handle, { backgroundColor: colors.info }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.md,
  },
  phone: {
    width: 406,
    height: '100%',
    maxHeight: 860,
    borderWidth: 8,
    borderRadius: 32,
    borderColor: DARK_COLORS.background,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  sidePanel: { width: 360, height: '100%', maxHeight: 860, borderRadius: 24, overflow: 'hidden' },
  overlayPanel: { position: 'absolute', inset: 0, paddingTop: 48 },
  handle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    opacity: 0.5,
  },
})

export default DevApp
