import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import AppText from '@/components/AppText'
import CardList from '@/components/layout/CardList'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import StateCard from '@/components/states/StateCard'
import SearchScreen from '@/components/troubleCodes/SearchScreen'
import TroubleCodeRow from '@/components/troubleCodes/TroubleCodeRow'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'

const CodeLookupScreen = (): ReactElement => {
  const { t, formatNumber } = useLocale()
  const catalog = useDependencies().loadTroubleCodeCatalog()
  const [typedText, setTypedText] = useState('')
  const query = useDeferredValue(typedText.trim())
  const codes = useMemo(() => (query ? catalog.searchCodes(query) : catalog.commonCodes), [catalog, query])

  const introduction = (
    <>
      <AppText variant="caption" color="textSecondary">
        {t('troubleCodes.searchHint', { total: formatNumber(catalog.codes.length) })}
      </AppText>
      <SectionHeader title={t('troubleCodes.commonCodes')} />
    </>
  )
  const resultSummary =
    codes.length > 0 ? (
      <AppText aria-live="polite" variant="caption" color="textSecondary">
        {t('troubleCodes.resultCount', { total: formatNumber(codes.length) })}
      </AppText>
    ) : (
      <StateCard
        icon="text-search"
        title={t('troubleCodes.emptyTitle')}
        message={t('troubleCodes.emptyMessage')}
        action={{ label: t('troubleCodes.commonCodes'), variant: 'outlined', onPress: () => setTypedText('') }}
      />
    )

  return (
    <SearchScreen
      title={t('troubleCodes.title')}
      searchLabel={t('troubleCodes.searchLabel')}
      query={typedText}
      onChangeQuery={setTypedText}
    >
      {/* The key starts each query's results at the top. */}
      <CardList
        key={query}
        data={codes}
        keyExtractor={(code) => code}
        header={query ? resultSummary : introduction}
        renderCard={(code) => (
          <ListCard>
            <TroubleCodeRow code={code} />
          </ListCard>
        )}
      />
    </SearchScreen>
  )
}

export default CodeLookupScreen
