import { createFakes } from '../fakes'
import { installMapPack } from '../fakes/mapPack'
import { getGridPoint, listMotions } from './drives'
import { flushPromises } from './startRuntime'

export const TRIP_DESTINATION = { label: 'Vake Park', detail: 'Tbilisi', coordinate: getGridPoint(1000, 2500) }

/** Fakes with a downloaded map and both location permissions. */
export const createDrivingFakes = async (mapOptions?) => {
  const fakes = createFakes()
  fakes.locationProvider.permission.status = 'granted'
  fakes.backgroundLocation.permission.status = 'granted'
  await installMapPack(fakes, mapOptions)
  return fakes
}

/** Sends one fix a second to the app in the foreground. */
export const driveAlong = async (fakes, road, startM, endM, speedMps?) => {
  for (const { location, ...fields } of listMotions(road, startM, endM, speedMps)) {
    fakes.tripClock.advanceTime(1000)
    fakes.locationProvider.sendFix(location, fields)
    await flushPromises()
  }
}
