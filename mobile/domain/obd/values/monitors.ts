/** Each list is indexed by bit number; null is a reserved bit. */
export const COMMON_MONITORS = ['misfire', 'fuelSystem', 'components'] as const

export const SPARK_MONITORS = [
  'catalyst',
  'heatedCatalyst',
  'evap',
  'secondaryAir',
  'gpfOrAc',
  'oxygenSensor',
  'oxygenSensorHeater',
  'egrVvt',
] as const

export const COMPRESSION_MONITORS = [
  'nmhcCatalyst',
  'noxScr',
  null,
  'boostPressure',
  null,
  'exhaustGasSensor',
  'pmFilter',
  'egrVvt',
] as const

export type Monitor = NonNullable<
  (typeof COMMON_MONITORS | typeof SPARK_MONITORS | typeof COMPRESSION_MONITORS)[number]
>

/** The car's self-tests, by whether they have run since the codes were last cleared. */
export interface Readiness {
  complete: Monitor[]
  incomplete: Monitor[]
}
