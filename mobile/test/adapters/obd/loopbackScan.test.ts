import './installNodeTcpModule'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { setImmediate } from 'node:timers/promises'
import { createWifiLink } from '@/adapters/obd/createWifiLink'
import { createSimulatedAdapter } from '@/dev/standIns/obd/createSimulatedAdapter'
import { createSimulatedCar } from '@/dev/standIns/obd/createSimulatedCar'
import { SCENARIOS } from '@/dev/standIns/obd/scenarios'
import { clearCarCodes, scanCar } from '@/stores/workflows/scanCar'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { createFakes } from '../../fakes'
import { startRuntime } from '../../support/startRuntime'

const SEGMENT = /.{1,7}/gs

let server
let stores

/** Serves a simulated adapter on a free loopback port. Each reply leaves in several TCP segments. */
const startAdapterServer = async (scenarioName) => {
  const car = createSimulatedCar(SCENARIOS[scenarioName])
  server = createServer({ noDelay: true }, (socket) => {
    const enqueueTask = createSerialQueue()
    const writeSegment = (segment) => enqueueTask(() => setImmediate(socket.write(segment, 'latin1')))
    const sendToAdapter = createSimulatedAdapter(car, {
      onText: (text) => text.match(SEGMENT).forEach(writeSegment),
      onClose: () => enqueueTask(async () => socket.destroy()),
    })
    socket
      .setEncoding('latin1')
      .on('data', sendToAdapter)
      .on('error', () => socket.destroy())
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { transport: 'wifi', host: '127.0.0.1', port: server.address().port }
}

const scanOverTcp = async (scenarioName) => {
  const { runtime } = await startRuntime({ fakes: { ...createFakes(), createObdLink: createWifiLink } })
  stores = runtime.stores
  await scanCar(runtime, await startAdapterServer(scenarioName))
  return { runtime, scan: stores.scans.getState().scans[0] }
}

afterEach(async () => {
  stores.obdConnection.getState().disconnectAdapter()
  await once(server.close(), 'close')
})

it.each(['catalyst', 'clone'])('scans the scenario %s to a verdict', async (scenarioName) => {
  const { scan } = await scanOverTcp(scenarioName)

  expect(scan).toMatchObject({
    verdict: 'caution',
    milOn: true,
    codes: { stored: ['P0420', 'P0456'], pending: ['P0171'] },
    vinRead: 'JTDKN3DU6E1800001',
    batteryV: 14.2,
  })
})

it('reads codes that the catalogue describes in Georgian', async () => {
  const { runtime, scan } = await scanOverTcp('catalyst')

  const { title } = runtime.dependencies.loadTroubleCodeCatalog().describeCode(scan.codes.stored[0])

  expect(title.ka).toBe('კატალიზატორი ცუდად მუშაობს')
})

it('clears the codes and reads the car again', async () => {
  const { runtime, scan } = await scanOverTcp('catalyst')

  expect(await clearCarCodes(runtime, scan)).toMatchObject({ milOn: false, codes: { stored: [], pending: [] } })
})

it('reports a lost connection and stores no scan after a drop in the middle of a reply', async () => {
  const { scan } = await scanOverTcp('dropMidReply')

  expect(stores.obdConnection.getState().failure).toBe('connectionLost')
  expect(scan).toBeUndefined()
})
