import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { MapPadding } from '@/adapters/mapView/MapView'
import AppText from '@/components/AppText'
import IconBadge from '@/components/IconBadge'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MapPackStatus } from '@/stores/mapPack/installationSlice'
import { buildMessage } from '../view/buildMessage'

interface MissingMapProps {
  status: Exclude<MapPackStatus, 'ready'>
  padding: MapPadding
}

const MissingMap = ({ status, padding }: MissingMapProps): ReactElement => {
  const colors = useColors()
  const { icon, title, text } = buildMessage(useLocale(), `${status}Map`)
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <View style={[styles.message, padding]}>
        <IconBadge icon={icon} />
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {text}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
})

export default MissingMap
