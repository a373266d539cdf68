import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useVinName } from './useVinName'

interface HistoryHeaderProps {
  vin: string
  /** Undefined until a history has loaded. */
  fetchedAt: string | undefined
}

const HistoryHeader = ({ vin, fetchedAt }: HistoryHeaderProps): ReactElement => {
  const { t, formatRecentTime } = useLocale()
  const now = useNow()
  const name = useVinName(vin)
  return (
    <View>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <AppText selectable style={styles.vin}>
        {vin}
      </AppText>
      {fetchedAt !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('auction.checkedAt', { time: formatRecentTime(fetchedAt, now) })}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  vin: { letterSpacing: 0.5 },
})

export default HistoryHeader
