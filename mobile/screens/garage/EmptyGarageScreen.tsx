import type { ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import EmptyGarageCard from '@/components/states/EmptyGarageCard'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const EmptyGarageScreen = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const marketLink = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market'))
  const walletLink = usePaidFeatureLink('wallet', () => navigation.navigate('Wallet'))

  return (
    <ScrollScreen title={t('garage.title')}>
      <EmptyGarageCard />
      <SectionHeader title={t('garage.stillChoosing')} />
      <ListCard>
        <ListRow icon="car-search-outline" title={t('garage.searchMarket')} {...marketLink} />
        <ListRow icon="wallet-outline" title={t('wallet.introTitle')} {...walletLink} />
      </ListCard>
    </ScrollScreen>
  )
}

export default EmptyGarageScreen
