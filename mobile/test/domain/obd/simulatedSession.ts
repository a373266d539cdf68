import { createSimulatedAdapter } from '@/dev/standIns/obd/createSimulatedAdapter'
import { createSimulatedCar } from '@/dev/standIns/obd/createSimulatedCar'
import { SCENARIOS } from '@/dev/standIns/obd/scenarios'
import { openSession } from '@/domain/obd/session/openSession'
import { createCommandChannel } from '@/domain/obd/transport/createCommandChannel'

/** Advances Jest's fake timers until `promise` settles. */
export const runWithTimers = async (promise) => (await Promise.all([promise, jest.runAllTimersAsync()]))[0]

/** `overrides` replaces the replies to a command: a text every time, or each text of an array once. */
export const openSimulatedSession = async (scenarioName, overrides = {}) => {
  const commands = []
  const steps = []
  let listener
  let sendToAdapter

  const channel = createCommandChannel({
    openConnection: async (linkListener) => {
      listener = linkListener
      sendToAdapter = createSimulatedAdapter(createSimulatedCar(SCENARIOS[scenarioName]), listener)
    },
    writeText: async (text) => {
      commands.push(text.trim())
      const override = overrides[text.trim()]
      const reply = Array.isArray(override) ? override.shift() : override
      return reply ? listener.onText(`${reply}\r>`) : sendToAdapter(text)
    },
    closeConnection: () => undefined,
  })
  return { commands, steps, session: await runWithTimers(openSession(channel, (step) => steps.push(step))) }
}
