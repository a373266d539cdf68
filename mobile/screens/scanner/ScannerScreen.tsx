import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ScanRow from './history/ScanRow'
import ScannerHero from './ScannerHero'
import ScanToolRow from './ScanToolRow'
import { useScans } from './useScans'

const ScannerScreen = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const lastScan = useScans().at(0)
  const liveDataLink = usePaidFeatureLink('scanner', () =>
    navigation.navigate('ObdConnect', { nextScreen: 'LiveData' }),
  )
  const prePurchaseLink = usePaidFeatureLink('scanner', () =>
    navigation.navigate('ObdConnect', { nextScreen: 'PrePurchase' }),
  )
  const symptomsLink = usePaidFeatureLink('symptoms', () => navigation.navigate('Symptoms'))

  return (
    <ScrollScreen title={t('scanner.tab')}>
      <ScannerHero hasScans={lastScan !== undefined} />
      {lastScan && (
        <>
          <SectionHeader
            title={t('scanner.lastScan')}
            action={{ label: t('common.showAll'), onPress: () => navigation.navigate('ScanHistory') }}
          />
          <ListCard>
            <ScanRow scan={lastScan} />
          </ListCard>
        </>
      )}
      <ListCard>
        <ScanToolRow tool="liveData" {...liveDataLink} />
        <ScanToolRow tool="prePurchase" {...prePurchaseLink} />
        <ListRow
          icon="text-search"
          title={t('troubleCodes.title')}
          subtitle={t('scanner.lookupHint')}
          onPress={() => navigation.navigate('CodeLookup')}
        />
        <ListRow
          icon="ear-hearing"
          title={t('symptoms.title')}
          subtitle={t('scanner.symptomsHint')}
          {...symptomsLink}
        />
      </ListCard>
      {!lastScan && <Banner tone="neutral" message={t('scanner.adapterNote')} />}
    </ScrollScreen>
  )
}

export default ScannerScreen
