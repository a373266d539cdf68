import { createStore } from 'zustand'

/** `view` is what the connected car shows, or null. */
const createFakeCarDisplay = () => {
  const isConnected = createStore(() => false)
  const carDisplay = {
    view: null,
    sendCommand: null,
    setConnected: isConnected.setState,
    subscribeToConnection: isConnected.subscribe,
    openSession: (_runtime, sendCommand) => {
      carDisplay.sendCommand = sendCommand
      sendCommand({ type: 'setVisible', isVisible: true })
      return {
        showView: async (view) => {
          carDisplay.view = view
        },
        closeSession: () => {
          carDisplay.view = null
        },
      }
    },
  }
  return carDisplay
}

export const createCarScreenFakes = () => ({ carDisplay: createFakeCarDisplay() })
