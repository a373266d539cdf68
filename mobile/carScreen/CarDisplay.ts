import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { Runtime } from '@/runtime/createRuntime'
import type { CarCommand, CarView } from './CarView'

export type SendCommand = (command: CarCommand) => void

export interface CarSession {
  /** Called after every change in a store, also when `view` equals the previous one. */
  showView(view: CarView): Promise<void>
  /** Called once the car has disconnected. */
  closeSession(): void
}

/** CarPlay or Android Auto. */
export interface CarDisplay {
  /** Also reports a car that is connected already. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe
  /** Mounts `CarSurface` on the connected car's screen. */
  openSession(runtime: Runtime, sendCommand: SendCommand): CarSession
}
