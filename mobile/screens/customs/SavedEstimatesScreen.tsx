import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import type { ScreenProps } from '@/navigation/routeTypes'
import SavedEstimateCard from './SavedEstimateCard'

const SavedEstimatesScreen = ({ navigation }: ScreenProps<'SavedEstimates'>): ReactElement => {
  const { t } = useLocale()
  const { estimates, deleteEstimate } = useStore(useStores().customs)
  const calculatorLink = usePaidFeatureLink('customs', () => navigation.popTo('Customs'))
  const [idToDelete, setIdToDelete] = useState<string | null>(null)

  return (
    <ScreenFrame title={t('customs.savedEstimates')}>
      <CardList
        data={estimates}
        keyExtractor={({ id }) => id}
        header={calculatorLink.isLocked && <ReadOnlyBanner feature="customs" />}
        footer={
          estimates.length === 0 && (
            <StateCard
              icon="bookmark-outline"
              title={t('customs.emptyTitle')}
              message={t('customs.emptyMessage')}
              action={{ label: t('customs.newEstimate'), onPress: calculatorLink.onPress }}
            />
          )
        }
        renderCard={(estimate) => <SavedEstimateCard estimate={estimate} onDelete={() => setIdToDelete(estimate.id)} />}
      />
      {idToDelete !== null && (
        <DeleteDialog
          title={t('customs.deleteTitle')}
          message={t('customs.deleteMessage')}
          onDelete={() => deleteEstimate(idToDelete)}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </ScreenFrame>
  )
}

export default SavedEstimatesScreen
