import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { useCustomsLink } from './useCustomsLink'

const CustomsTile = (): ReactElement => {
  const { t } = useLocale()
  const link = useCustomsLink()
  return <ToolTile label={t('customs.title')} icon="calculator-variant-outline" {...link} />
}

export default CustomsTile
