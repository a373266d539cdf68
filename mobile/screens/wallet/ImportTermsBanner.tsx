import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import type { ImportTerms } from '@/domain/wallet/importPlan'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface ImportTermsBannerProps {
  terms: ImportTerms
}

const ImportTermsBanner = ({ terms }: ImportTermsBannerProps): ReactElement => {
  const { t, formatDate } = useLocale()
  const navigation = useAppNavigation()
  const arrivalText = t('wallet.arrival', { date: formatDate(terms.arrivalDate) })
  return (
    <Banner
      tone="info"
      icon="ferry"
      message={terms.assumptions.repairUsd > 0 ? arrivalText : `${arrivalText} ${t('wallet.noRepair')}`}
      action={{ label: t('wallet.editAssumptions'), onPress: () => navigation.navigate('ImportAssumptions') }}
    />
  )
}

export default ImportTermsBanner
