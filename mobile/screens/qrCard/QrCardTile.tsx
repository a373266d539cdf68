import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQrCards } from './useQrCard'

const QrCardTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const link = usePaidFeatureLink('qrCard', () => navigation.navigate('QrCard'), useQrCards().length > 0)
  return <ToolTile label={t('qrCard.title')} icon="qrcode" {...link} />
}

export default QrCardTile
