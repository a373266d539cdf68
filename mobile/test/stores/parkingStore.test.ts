import { TEST_NOW } from '../fakes/core'
import { startRuntime } from '../support/startRuntime'

const POSITION = { location: { lat: 41.7, lon: 44.8 }, accuracyM: 6 }

const readSpotAfterRestart = async (fakes) => (await startRuntime({ fakes })).stores.parking.getState().spot

describe('parking store', () => {
  it('keeps the note of a spot that has no position', async () => {
    const { stores, fakes } = await startRuntime()

    await stores.parking.getState().saveSpot(null, ' Level -2 ')

    expect(await readSpotAfterRestart(fakes)).toMatchObject({ position: null, note: 'Level -2' })
  })

  it('changes neither position nor time with the note', async () => {
    const { stores, fakes } = await startRuntime()
    await stores.parking.getState().saveSpot(POSITION, '')
    fakes.clock.setNow('2027-01-09')

    await stores.parking.getState().updateNote('Row C')

    expect(await readSpotAfterRestart(fakes)).toEqual({
      position: POSITION,
      note: 'Row C',
      savedAt: TEST_NOW.toISOString(),
    })
  })

  it('has no spot after Clear', async () => {
    const { stores, fakes } = await startRuntime()
    await stores.parking.getState().saveSpot(POSITION, '')

    await stores.parking.getState().clearSpot()

    expect(await readSpotAfterRestart(fakes)).toBeNull()
  })

  it('is not restored by a note that is saved during Clear', async () => {
    const { stores } = await startRuntime()
    const { saveSpot, clearSpot, updateNote } = stores.parking.getState()
    await saveSpot(POSITION, '')

    await Promise.all([clearSpot(), updateNote('Row C')])

    expect(stores.parking.getState().spot).toBeNull()
  })
})
