import type { AppDriver } from './AppDriver'

const CAR_POSITION = { lat: 41.7, lon: 44.8 }

/** 100 m north of the car. */
export const WALKER_POSITION = { lat: 41.7009, lon: 44.8 }

export const openParking = async (app: AppDriver, signal = 'good', permission = 'granted') => {
  await app.startApp({
    subscription: 'active',
    controls: { location: { position: CAR_POSITION, signal }, permissions: { location: permission } },
  })
  await app.pressButton('Parking')
}

export const saveParkingSpot = async (app: AppDriver, signal?: string) => {
  await openParking(app, signal)
  await app.getField('Note').fill('Level -2')
  await app.pressButton(/^Save/)
  await app.getButton('Clear').waitFor()
}
