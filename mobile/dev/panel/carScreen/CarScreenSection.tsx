import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { useStore } from 'zustand'
import type { CarButton, CarView } from '@/carScreen/CarView'
import { carControls, carOutputStore } from '../../standIns/simulatedCarDisplay'
import ControlChoice from '../ControlChoice'
import PanelSection from '../PanelSection'
import HeadUnit from './HeadUnit'
import PageContent from './PageContent'

const BACK_BUTTON: CarButton = { label: 'Back to the map', command: { type: 'showMap' } }
const MAP_BUTTONS: CarButton[] = [
  { label: 'Zoom +', command: { type: 'zoomMap', zoomDelta: 1 } },
  { label: 'Zoom −', command: { type: 'zoomMap', zoomDelta: -1 } },
  { label: 'Drag down', command: { type: 'dragMap', translation: { x: 0, y: 40 } } },
  { label: 'Drag left', command: { type: 'dragMap', translation: { x: -60, y: 0 } } },
]

const listButtons = ({ toolbar, page }: CarView): CarButton[] => {
  switch (page?.kind) {
    case 'list':
    case 'search':
      return [BACK_BUTTON]
    case 'preview':
      return [page.startButton, BACK_BUTTON]
    case 'message':
      return page.buttons
    default:
      return [toolbar.mainButton, toolbar.searchButton, ...toolbar.iconButtons, ...MAP_BUTTONS]
  }
}

/** The car that a browser lacks. The map is the real one; a car draws the controls in its own style. */
const CarScreenSection = (): ReactElement | null => {
  const output = useStore(carOutputStore)
  if (Platform.OS !== 'web') {
    return null
  }

  const actions = output
    ? Object.fromEntries(
        listButtons(output.view).map(({ label, command }) => [label, () => output.sendCommand(command)]),
      )
    : undefined

  return (
    <View role="region" aria-label="Car screen">
      <PanelSection title="Car screen" actions={actions}>
        <ControlChoice label="Car connected" controls={carControls} name="isConnected" values={[false, true]} />
        {output && (
          <>
            <ControlChoice label="Night mode" controls={carControls} name="isNight" values={[false, true]} />
            <HeadUnit guidance={output.view.guidance} />
            {output.view.page && <PageContent page={output.view.page} sendCommand={output.sendCommand} />}
          </>
        )}
      </PanelSection>
    </View>
  )
}

export default CarScreenSection
