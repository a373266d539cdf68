import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import StateCard from '@/components/states/StateCard'
import SearchScreen from '@/components/troubleCodes/SearchScreen'
import { useDependencies } from '@/context/RuntimeContext'
import { createSymptomSearch } from '@/domain/symptoms/searchSymptoms'
import { useLocale } from '@/hooks/useLocale'
import SymptomGroupGrid from './SymptomGroupGrid'
import SymptomList from './SymptomList'

const SymptomsScreen = (): ReactElement => {
  const { t } = useLocale()
  const { symptoms } = useDependencies().loadTroubleCodeCatalog()
  const searchSymptoms = useMemo(() => createSymptomSearch(symptoms), [symptoms])
  const [typedText, setTypedText] = useState('')
  const query = useDeferredValue(typedText.trim())
  const matches = query ? searchSymptoms(query) : []

  const emptyState = matches.length === 0 && (
    <StateCard
      icon="ear-hearing"
      title={t('symptoms.emptyTitle')}
      message={t('symptoms.emptyMessage')}
      action={{ label: t('symptoms.showGroups'), variant: 'outlined', onPress: () => setTypedText('') }}
    />
  )

  return (
    <SearchScreen
      title={t('symptoms.title')}
      searchLabel={t('symptoms.searchLabel')}
      query={typedText}
      onChangeQuery={setTypedText}
    >
      {/* The key starts each query's results at the top. */}
      <SymptomList
        key={query}
        symptoms={matches}
        header={query ? emptyState : <SymptomGroupGrid symptoms={symptoms} />}
      />
    </SearchScreen>
  )
}

export default SymptomsScreen
