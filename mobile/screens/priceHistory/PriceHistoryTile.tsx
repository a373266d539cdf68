import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const PriceHistoryTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const link = usePaidFeatureLink('priceHistory', () => navigation.navigate('PriceHistory'))
  return <ToolTile label={t('priceHistory.tile')} icon="chart-line" {...link} />
}

export default PriceHistoryTile
