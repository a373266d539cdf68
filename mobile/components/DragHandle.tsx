import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

/** The bar at the top of a panel which shows that the panel can be dragged. */
const DragHandle = (): ReactElement => <View style={[styles.handle, { backgroundColor: useColors().outlineStrong }]} />

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
})

export default DragHandle
