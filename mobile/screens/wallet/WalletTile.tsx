import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const WalletTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const link = usePaidFeatureLink('wallet', () => navigation.navigate('Wallet'))
  return <ToolTile label={t('wallet.title')} icon="wallet-outline" {...link} />
}

export default WalletTile
