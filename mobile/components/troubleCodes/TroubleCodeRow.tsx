import type { ReactElement } from 'react'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ListRow from '../ListRow'
import { URGENCY_STYLES } from './urgencyStyles'

interface TroubleCodeRowProps {
  code: string
}

/** A row of a ListCard that opens Code Detail. */
const TroubleCodeRow = ({ code }: TroubleCodeRowProps): ReactElement => {
  const { t, language } = useLocale()
  const navigation = useAppNavigation()
  const { title, urgency } = useDependencies().loadTroubleCodeCatalog().describeCode(code)
  const { icon, tone } = URGENCY_STYLES[urgency]
  return (
    <ListRow
      title={code}
      subtitle={title[language]}
      icon={icon}
      tone={tone}
      status={{ label: t(`troubleCodes.urgency_${urgency}`), tone }}
      trailing={false}
      onPress={() => navigation.navigate('CodeDetail', { code })}
    />
  )
}

export default TroubleCodeRow
