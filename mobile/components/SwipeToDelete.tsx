import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { RADIUS, SPACING } from '@/config/theme.config'
import { SwipeContext } from '@/context/SwipeContext'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import AppText from './AppText'
import Icon from './Icon'

interface SwipeToDeleteProps {
  /** Called after a swipe to the left; it should ask for confirmation. */
  onDelete: () => void
  children: ReactNode
}

/** A shortcut only: the item's own screen must also offer Delete, for screen reader users. */
const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isSwiping, setIsSwiping] = useState(false)

  const renderDeleteHint = (): ReactElement => (
    <View aria-hidden style={styles.gutter}>
      <View style={[styles.hint, { backgroundColor: colors.danger }]}>
        <Icon name="trash-can-outline" color="onPrimary" />
        <AppText variant="captionStrong" color="onPrimary">
          {t('common.delete')}
        </AppText>
      </View>
    </View>
  )

  const handleOpen = (): void => {
    swipeableRef.current?.close()
    onDelete()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteHint}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableWillClose={() => setIsSwiping(false)}
    >
      <SwipeContext value={isSwiping}>{children}</SwipeContext>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  gutter: { width: 104, paddingLeft: SPACING.sm },
  hint: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, borderRadius: RADIUS.card },
})

export default SwipeToDelete
