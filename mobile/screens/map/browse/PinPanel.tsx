import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import { SPACING } from '@/config/theme.config'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'
import { usePointDestination } from '../usePointDestination'

interface PinPanelProps {
  coordinate: LatLon
  onClose: () => void
}

const PinPanel = ({ coordinate, onClose }: PinPanelProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const destination = usePointDestination(coordinate)
  return (
    <MapPanel
      header={
        <PanelHeader icon="map-marker" title={destination.label} subtitle={destination.detail} onClose={onClose} />
      }
      footer={
        <View style={styles.buttons}>
          <ActionButton
            label={t('map.route')}
            icon="directions"
            onPress={() => navigation.navigate('RoutePreview', { destination })}
            style={styles.button}
          />
          <ActionButton
            label={t('common.save')}
            variant="outlined"
            onPress={() => navigation.navigate('PlaceForm', { location: destination })}
            style={styles.button}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
})

export default PinPanel
