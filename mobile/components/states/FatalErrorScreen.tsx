import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import StateCard from './StateCard'

interface FatalErrorScreenProps {
  cause: 'crash' | 'startupFailed'
  onRetry: () => void
}

const FatalErrorScreen = ({ cause, onRetry }: FatalErrorScreenProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  return (
    <View style={[styles.screen, { backgroundColor: colors.appBar }]}>
      <StateCard
        icon="car-wrench"
        title={t(`common.${cause}Title`)}
        message={t(`common.${cause}Message`)}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
})

export default FatalErrorScreen
