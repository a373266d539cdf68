import type { ReactElement } from 'react'
import { LINK_CONDITIONS } from '../standIns/obd/createSimulatedScanner'
import { scannerControls } from '../standIns/obd/scannerControls'
import { SCENARIOS, type ScenarioName } from '../standIns/obd/scenarios'
import ControlChoice from './ControlChoice'
import PanelSection from './PanelSection'

const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[]

const ScannerSection = (): ReactElement => (
  <PanelSection title="Simulated OBD adapter (browser)">
    <ControlChoice label="Car" controls={scannerControls} name="scenario" values={SCENARIO_NAMES} />
    <ControlChoice label="Adapter link" controls={scannerControls} name="link" values={LINK_CONDITIONS} />
    <ControlChoice label="Latency in ms" controls={scannerControls} name="latencyMs" values={[0, 40, 250]} />
  </PanelSection>
)

export default ScannerSection
