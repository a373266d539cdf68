import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Skeleton from '@/components/states/Skeleton'
import { CONTROL_HEIGHT, SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'
import MapPanel from '../layout/MapPanel'

const LoadingPanel = (): ReactElement => {
  const { t } = useLocale()
  return (
    <MapPanel
      header={
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
          <Skeleton width="45%" height={34} />
          <Skeleton width="70%" />
        </View>
      }
      footer={<Skeleton height={CONTROL_HEIGHT} />}
    />
  )
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
})

export default LoadingPanel
