import type { ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import StateCard from '@/components/states/StateCard'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const MissingScanScreen = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  return (
    <ScrollScreen title={t('scanner.resultTitle')}>
      <StateCard
        icon="history"
        title={t('scanner.missingTitle')}
        message={t('scanner.missingMessage')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </ScrollScreen>
  )
}

export default MissingScanScreen
