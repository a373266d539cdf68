import { createStore } from 'zustand'
import { createSimulatedScanner } from '@/dev/standIns/obd/createSimulatedScanner'

/** `scannerControls` selects the simulated car and link. `obdCommands` records what the app sends. */
export const createScannerFakes = () => {
  const scannerControls = createStore(() => ({ scenario: 'catalyst', link: 'available', latencyMs: 0 }))
  const { createObdLink, searchBleDevices } = createSimulatedScanner(scannerControls)
  const obdCommands = []

  const createRecordingLink = (address) => {
    const link = createObdLink(address)
    const writeText = (text) => {
      obdCommands.push(text.trim())
      return link.writeText(text)
    }
    return { ...link, writeText }
  }

  return { scannerControls, obdCommands, searchBleDevices, createObdLink: jest.fn(createRecordingLink) }
}
