import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import { useRuntime } from '@/context/RuntimeContext'
import { isClipId, PHRASES } from '@/domain/voice/phrases'
import { voiceControls } from '../standIns/browserVoicePlayer'
import { fastForwardTo, takeWrongTurn } from '../standIns/driveSimulator'
import { locationControls } from '../standIns/simulatedLocation'
import ControlChoice from './ControlChoice'
import PanelSection from './PanelSection'

const SPEED_FACTORS = [0, 1, 5, 20, 100, 1000]
const FAST_FORWARD_LEAD_M = 400

const DriveSection = (): ReactElement => {
  const runtime = useRuntime()
  const route = useStore(runtime.stores.trip, (state) => state.guidance?.route)
  const lastSentence = useStore(voiceControls, (state) => state.sentences.at(-1))
  const lastText = lastSentence?.clipIds.map((clipId) => (isClipId(clipId) ? PHRASES[clipId] : '(street)')).join(' ')

  const actions = route && {
    'Wrong turn': () => takeWrongTurn(runtime),
    'Next turn': () =>
      fastForwardTo(
        route.maneuvers.map(({ distanceM }) => distanceM),
        FAST_FORWARD_LEAD_M,
      ),
    'Next hazard': () =>
      fastForwardTo(
        route.hazards.map(({ distanceM }) => distanceM),
        FAST_FORWARD_LEAD_M,
      ),
    'Next tunnel': () =>
      fastForwardTo(
        route.tunnels.map(({ startM }) => startM),
        FAST_FORWARD_LEAD_M,
      ),
  }

  return (
    <PanelSection title="Simulated drive" actions={actions}>
      <ControlChoice label="Speed factor" controls={locationControls} name="speedFactor" values={SPEED_FACTORS} />
      {route && lastText ? (
        <Banner tone="neutral" icon="volume-high" message={lastText} />
      ) : (
        <Banner tone="info" message="Start a trip in the Navigator, and the car drives it. Tunnels cut the signal." />
      )}
    </PanelSection>
  )
}

export default DriveSection
