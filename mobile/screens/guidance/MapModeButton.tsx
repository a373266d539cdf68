import type { ReactElement } from 'react'
import FloatingButton from '@/components/map/FloatingButton'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MapMode } from './useMapMode'

interface MapModeButtonProps {
  mode: MapMode
  onChangeMode: (mode: MapMode) => void
}

const MapModeButton = ({ mode, onChangeMode }: MapModeButtonProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()

  return mode === 'follow' ? (
    <FloatingButton icon="map-marker-path" label={t('guidance.overview')} onPress={() => onChangeMode('overview')} />
  ) : (
    <FloatingButton
      icon="navigation"
      label={t('guidance.recenter')}
      color="onPrimary"
      onPress={() => onChangeMode('follow')}
      style={{ backgroundColor: colors.primary }}
    />
  )
}

export default MapModeButton
