import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { useLocale } from '@/hooks/useLocale'
import MapPackPrompt from '@/screens/mapPack/MapPackPrompt'

interface MissingMapScreenProps {
  /** Set when a destination opens once the map is installed. */
  hasPendingPlace?: boolean
}

const MissingMapScreen = ({ hasPendingPlace }: MissingMapScreenProps): ReactElement => {
  const { t } = useLocale()
  return (
    <ScrollScreen title={t('map.tab')}>
      {hasPendingPlace && <Banner tone="info" icon="map-marker" message={t('map.opensAfterDownload')} />}
      <MapPackPrompt />
      <ListCard>
        <ListRow icon="account-voice" title={t('map.voiceBenefit')} subtitle={t('map.voiceBenefitDetail')} />
        <ListRow icon="cctv" title={t('map.cameraBenefit')} subtitle={t('map.cameraBenefitDetail')} />
        <ListRow icon="share-variant" title={t('map.linkBenefit')} subtitle={t('map.linkBenefitDetail')} />
      </ListCard>
    </ScrollScreen>
  )
}

export default MissingMapScreen
