import type { ReactElement } from 'react'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ListRow from '../ListRow'
import { URGENCY_STYLES } from './urgencyStyles'

interface TroubleCodeRowProps {
  code: string
}

/** A row of a ListCard that opens Code Detail. Only a standard code has a known urgency. */
const TroubleCodeRow = ({ code }: TroubleCodeRowProps): ReactElement => {
  const { t, language } = useLocale()
  const navigation = useAppNavigation()
  const { kind, title, urgency } = useDependencies().loadTroubleCodeCatalog().describeCode(code)
  const { icon, tone } = URGENCY_STYLES[urgency]
  const rowProps = {
    title: code,
    subtitle: title[language],
    onPress: () => navigation.navigate('CodeDetail', { code }),
  }
  if (kind !== 'standard') {
    return <ListRow {...rowProps} icon="help-circle-outline" tone="neutral" />
  }
  return (
    <ListRow
      {...rowProps}
      icon={icon}
      tone={tone}
      status={{ label: t(`troubleCodes.urgency_${urgency}`), tone }}
      trailing={false}
    />
  )
}

export default TroubleCodeRow
