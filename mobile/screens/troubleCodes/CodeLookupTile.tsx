import type { ReactElement } from 'react'
import ToolTile from '@/components/ToolTile'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const CodeLookupTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  return (
    <ToolTile label={t('troubleCodes.title')} icon="text-search" onPress={() => navigation.navigate('CodeLookup')} />
  )
}

export default CodeLookupTile
