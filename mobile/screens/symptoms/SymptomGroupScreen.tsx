import type { ReactElement } from 'react'
import ScreenFrame from '@/components/layout/ScreenFrame'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import SymptomList from './SymptomList'

const SymptomGroupScreen = ({ route }: ScreenProps<'SymptomGroup'>): ReactElement => {
  const { t } = useLocale()
  const { symptoms } = useDependencies().loadTroubleCodeCatalog()
  const { group } = route.params
  return (
    <ScreenFrame title={t(`symptoms.group_${group}`)}>
      <SymptomList symptoms={symptoms.filter((symptom) => symptom.group === group)} />
    </ScreenFrame>
  )
}

export default SymptomGroupScreen
