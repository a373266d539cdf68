import axios from 'axios'
import { useEffect, useState, type ReactElement } from 'react'
import Banner from '@/components/Banner'
import { useRuntime } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useVehicles } from '@/hooks/useVehicles'
import { loadDemoDeadlines } from '../demoDeadlines'
import { loadDemoGarage } from '../demoGarage'
import PanelSection from './PanelSection'

interface ServerStatus {
  listingSource: 'samples' | 'imported'
  listingCount: number
}

const AUCTION_NOTE =
  'The development server adds sample auction records, which are not real sales. The demo Prius has two.'

const describeListings = ({ listingSource, listingCount }: ServerStatus): string =>
  listingSource === 'samples'
    ? `Values come from ${listingCount} sample listings, not from the market. The README says how to import real ones.`
    : `Values come from ${listingCount} imported listings.`

const GarageSection = (): ReactElement => {
  const runtime = useRuntime()
  const { baseURL } = runtime.dependencies.httpConfig
  const vehicleCount = useVehicles().length
  const [listingsNote, setListingsNote] = useState('Asking the server about its listings…')

  useEffect(() => {
    axios.get<ServerStatus>('/dev/status', { baseURL }).then(
      ({ data }) => setListingsNote(describeListings(data)),
      () => setListingsNote(`The server at ${baseURL} is not running. The terminal names the cause.`),
    )
  }, [baseURL])

  const [loadDemoData, isLoading] = useAsyncAction(async (targetCount: number) =>
    loadDemoDeadlines(runtime, await loadDemoGarage(runtime, targetCount)),
  )

  return (
    <PanelSection
      title="Demo data"
      actions={{ 'Load 3 vehicles': () => loadDemoData(3), 'Load 200': () => loadDemoData(200) }}
    >
      <Banner tone="info" message={listingsNote} />
      <Banner tone="info" message={AUCTION_NOTE} />
      {isLoading && (
        <Banner tone="neutral" icon="timer-sand" message={`Saving vehicles (${vehicleCount}), then their deadlines…`} />
      )}
    </PanelSection>
  )
}

export default GarageSection
