import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import AppText from './AppText'
import Card from './Card'
import type { IconName } from './Icon'
import IconBadge from './IconBadge'
import LockMark from './LockMark'

interface ToolTileProps {
  label: string
  icon: IconName
  isLocked?: boolean
  onPress: () => void
}

const LARGE_FONT_SCALE = 1.2

/** A tile of Home's grid, which has three columns, or two with large text. */
const ToolTile = ({ label, icon, isLocked, onPress }: ToolTileProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: fontScale > LARGE_FONT_SCALE ? '40%' : '30%' }]}>
      <IconBadge icon={icon} />
      <AppText variant="captionStrong" isCentered>
        {label}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <LockMark />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 2, paddingVertical: SPACING.md },
  lock: { position: 'absolute', top: 7, right: 7 },
})

export default ToolTile
