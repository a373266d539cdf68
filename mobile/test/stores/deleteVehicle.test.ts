import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { FORESTER, PRIUS } from '../support/samples'
import { startWithCard } from '../support/serveNotices'
import { flushPromises, startRuntime } from '../support/startRuntime'

jest.useFakeTimers()

describe('deleteVehicle', () => {
  it("deletes its photos and keeps another vehicle's", async () => {
    const { runtime, stores, fakes, vehicleIds } = await startRuntime({ vehicles: [PRIUS, FORESTER] })
    for (const vehicleId of vehicleIds) {
      await stores.documents.getState().addDocuments(vehicleId, 'insurance', ['file:///cache/a.jpg'])
    }
    const [, keptDocument] = stores.documents.getState().documents

    await deleteVehicle(runtime, vehicleIds[0])

    expect([...fakes.documentPhotos.photoPaths]).toEqual([keptDocument.photoPath])
  })

  it('cancels its reminders', async () => {
    const { runtime, stores, fakes, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
    fakes.localNotifications.permission.status = 'granted'
    await stores.deadlines.getState().saveDeadline({
      vehicleId: vehicleIds[0],
      type: 'inspection',
      dueDate: '2027-03-01',
      reminderDays: [7],
      note: '',
    })
    await flushPromises()
    const scheduledCountBefore = fakes.localNotifications.scheduled.size

    await deleteVehicle(runtime, vehicleIds[0])
    await flushPromises()

    expect([scheduledCountBefore, fakes.localNotifications.scheduled.size]).toEqual([1, 0])
  })

  it('deletes its card on the server', async () => {
    const { runtime, backend, vehicleId } = await startWithCard()

    await deleteVehicle(runtime, vehicleId)
    await flushPromises()

    expect(backend.card).toBeNull()
  })

  it('deletes its card when the connection returns', async () => {
    const { runtime, fakes, backend, vehicleId } = await startWithCard()
    fakes.connectivity.setOnline(false)
    await deleteVehicle(runtime, vehicleId)

    fakes.connectivity.setOnline(true)
    await flushPromises()

    expect(backend.card).toBeNull()
  })

  it.each([
    ['a minute later', (fakes) => fakes.clock.setNow('2027-01-08T09:13:00')],
    ['after a restart', (fakes) => startRuntime({ fakes })],
  ])('retries a refused deletion of its card %s', async (_time, triggerRetry) => {
    const { runtime, fakes, vehicleId } = await startWithCard()
    const handler = jest.fn().mockReturnValueOnce({ status: 429 }).mockReturnValue({ status: 204 })
    fakes.server.setHandler(`DELETE /qr-cards/${vehicleId}`, handler)
    await deleteVehicle(runtime, vehicleId)
    await flushPromises()

    await triggerRetry(fakes)
    await flushPromises()

    expect(handler).toHaveBeenCalledTimes(2)
  })
})
