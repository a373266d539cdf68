import { useState, type ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import PickerSheet from '@/components/overlays/PickerSheet'
import { LISTING_SORTS, type ListingSort } from '@/domain/market/marketFilters'
import { useLocale } from '@/hooks/useLocale'

interface SortButtonProps {
  sort: ListingSort
  onChange: (sort: ListingSort) => void
}

const SortButton = ({ sort, onChange }: SortButtonProps): ReactElement => {
  const { t } = useLocale()
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <>
      <IconButton icon="swap-vertical" label={t('market.sort')} color="onAppBar" onPress={() => setIsChoosing(true)} />
      <PickerSheet
        label={t('market.sort')}
        options={LISTING_SORTS.map((value) => ({ value, label: t(`market.${value}`) }))}
        value={sort}
        isVisible={isChoosing}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  )
}

export default SortButton
