import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const MarketTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const link = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market'))
  return <ToolTile label={t('market.title')} icon="car-search-outline" {...link} />
}

export default MarketTile
