import { createStore } from 'zustand'
import type { CarDisplay, SendCommand } from '@/carScreen/CarDisplay'
import type { CarView } from '@/carScreen/CarView'
import { createControls } from '../createControls'

export const carControls = createControls('car', { isConnected: false, isNight: false })

/** What the app last sent to the connected car, which the developer panel draws. */
export const carOutputStore = createStore<{ view: CarView; sendCommand: SendCommand } | null>(() => null)

export const simulatedCarDisplay: CarDisplay = {
  subscribeToConnection: (listener) => {
    listener(carControls.getState().isConnected)
    return carControls.subscribe(({ isConnected }, previous) => {
      if (isConnected !== previous.isConnected) {
        listener(isConnected)
      }
    })
  },

  openSession: (_runtime, sendCommand) => {
    sendCommand({ type: 'setVisible', isVisible: true })
    return {
      showView: async (view) => carOutputStore.setState({ view, sendCommand }, true),
      closeSession: () => carOutputStore.setState(null, true),
    }
  },
}
