import type { VehicleDetails } from '@/domain/vehicle/vehicle'
import type { Runtime } from '@/runtime/createRuntime'

const DEFAULTS = { vin: null, frameNo: null, mileageUnit: 'km', steeringSide: 'left', fuel: 'petrol' } as const

const DEMO_VEHICLES: VehicleDetails[] = [
  {
    ...DEFAULTS,
    vin: 'JTDKN3DU6E1800001',
    make: 'Toyota',
    model: 'Prius',
    year: 2014,
    engineCc: 1800,
    fuel: 'hybrid',
    mileage: 162_000,
    bodyType: 'hatchback',
  },
  {
    ...DEFAULTS,
    make: 'Subaru',
    model: 'Forester',
    year: 2017,
    engineCc: 2500,
    mileage: 74_000,
    mileageUnit: 'mi',
    bodyType: 'suv',
  },
  {
    ...DEFAULTS,
    make: 'Mercedes-Benz',
    model: 'E-Class',
    year: 2014,
    engineCc: 3500,
    mileage: 188_000,
    bodyType: 'sedan',
  },
  {
    ...DEFAULTS,
    frameNo: 'GE6-1234567',
    make: 'Honda',
    model: 'Fit',
    year: 2009,
    engineCc: 1300,
    fuel: 'lpg',
    mileage: 205_000,
    steeringSide: 'right',
    bodyType: 'hatchback',
  },
  {
    ...DEFAULTS,
    make: 'Ford',
    model: 'Transit',
    year: 2012,
    engineCc: 2200,
    fuel: 'diesel',
    mileage: 310_000,
    bodyType: 'van',
  },
]

/** Adds demo vehicles until the garage holds `vehicleCount`. Returns the ids of those added. */
export const loadDemoGarage = async ({ stores: { garage } }: Runtime, vehicleCount: number): Promise<string[]> => {
  const vehicleIds: string[] = []
  for (let index = garage.getState().vehicles.length; index < vehicleCount; index += 1) {
    const template = DEMO_VEHICLES[index % DEMO_VEHICLES.length]
    const details =
      index < DEMO_VEHICLES.length
        ? template
        : { ...template, vin: null, frameNo: null, year: template.year - (index % 3) }
    vehicleIds.push(await garage.getState().addVehicle(details))
  }
  return vehicleIds
}
