import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const SymptomsTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const link = usePaidFeatureLink('symptoms', () => navigation.navigate('Symptoms'))
  return <ToolTile label={t('symptoms.title')} icon="ear-hearing" {...link} />
}

export default SymptomsTile
