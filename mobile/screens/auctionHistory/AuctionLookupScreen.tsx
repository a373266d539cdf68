import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import IdentifierInput from '@/components/forms/IdentifierInput'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import SectionHeader from '@/components/SectionHeader'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import EarlierCheckCard from './EarlierCheckCard'

const AuctionLookupScreen = ({ navigation, route }: ScreenProps<'AuctionLookup'>): ReactElement => {
  const { t } = useLocale()
  const { isReadOnly, runWithAccess } = useAccess()
  const histories = useStore(useStores().auction, (state) => state.histories)
  const [text, setText] = useState(route.params?.identifier ?? '')
  const [wasSubmitted, setWasSubmitted] = useState(false)

  const openHistory = (vin: string): void => navigation.navigate('AuctionHistory', { vin })
  const submitText = (submittedText: string): void => {
    setWasSubmitted(true)
    const identifier = parseIdentifier(submittedText)
    if (identifier.kind === 'vin') {
      runWithAccess('auctionHistory', () => openHistory(identifier.vin))
    }
  }

  const header = (
    <>
      {isReadOnly && <ReadOnlyBanner feature="auctionHistory" />}
      <IdentifierInput
        label={t('vehicle.vin')}
        value={text}
        isInvalid={wasSubmitted}
        onChangeText={setText}
        onSubmit={submitText}
      />
      {parseIdentifier(text).kind === 'frameNumber' ? (
        <Banner tone="info" message={t('auction.frameNumber')} />
      ) : (
        <ActionButton label={t('auction.check')} icon="magnify" onPress={() => submitText(text)} />
      )}
      {histories.length > 0 ? (
        <SectionHeader title={t('auction.recentChecks')} />
      ) : (
        <StateCard icon="gavel" title={t('auction.introTitle')} message={t('auction.introMessage')} />
      )}
    </>
  )

  return (
    <ScreenFrame title={t('auction.title')}>
      <CardList
        data={histories}
        keyExtractor={({ vin }) => vin}
        header={header}
        footer={<Banner tone="warning" message={t('auction.incompleteNotice')} />}
        renderCard={(history) => <EarlierCheckCard history={history} onPress={() => openHistory(history.vin)} />}
      />
    </ScreenFrame>
  )
}

export default AuctionLookupScreen
