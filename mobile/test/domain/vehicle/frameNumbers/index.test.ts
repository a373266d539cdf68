import { decodeFrameNumber } from '@/domain/vehicle/frameNumbers'
import { listRowPrefixes } from '@/domain/vehicle/frameNumbers/frameTable'
import { FRAME_TABLES } from '@/domain/vehicle/frameNumbers/makes'

describe('decodeFrameNumber', () => {
  it.each([
    ['NHW20-1234567', 'Toyota', 'Prius', 1496, 'hybrid'],
    ['NHP10-1234567', 'Toyota', 'Aqua', 1496, 'hybrid'],
    ['KSP90-1234567', 'Toyota', 'Vitz', 996, 'petrol'],
    ['GP5-1234567', 'Honda', 'Fit', 1496, 'hybrid'],
    ['C11-123456', 'Nissan', 'Tiida', 1498, 'petrol'],
    ['AZE0-123456', 'Nissan', 'Leaf', 0, 'electric'],
    ['V78W-0123456', 'Mitsubishi', 'Pajero', 3200, 'diesel'],
    ['CREW-123456', 'Mazda', 'Premacy', 1998, 'petrol'],
  ])('decodes %s as a %s %s', (frameNo, make, model, engineCc, fuel) => {
    expect(decodeFrameNumber(frameNo)).toMatchObject({ make, model, engineCc, fuel })
  })

  it.each([
    ['GD3-1234567', 'Fit'],
    ['GD3-123456', 'Impreza'],
    ['GD3-12345', undefined],
  ])('resolves the shared prefix of %s by the length of its serial number', (frameNo, model) => {
    expect(decodeFrameNumber(frameNo).model).toBe(model)
  })

  it('ignores a body letter after the prefix', () => {
    expect(decodeFrameNumber('ACM21W-1234567').model).toBe('Ipsum')
  })

  it('uses a body letter that names another model', () => {
    expect(decodeFrameNumber('NZE141G-1234567').model).toBe('Corolla Fielder')
  })

  it('returns no field for an unknown prefix', () => {
    expect(decodeFrameNumber('ABC123-1234567')).toEqual({})
  })
})

describe('FRAME_TABLES', () => {
  const keys = FRAME_TABLES.flatMap(({ serialLength, rows }) =>
    rows.flatMap((row) => listRowPrefixes(row).map((prefix) => `${prefix} ${serialLength}`)),
  )

  it('has at least 1,700 prefixes', () => {
    expect(keys.length).toBeGreaterThanOrEqual(1700)
  })

  it('lists a prefix once for each serial number length', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
  })

  it('has a displacement of 0 for electric cars only', () => {
    const rows = FRAME_TABLES.flatMap((table) => table.rows)

    expect(rows.filter(([, , engineCc, fuel]) => (engineCc === 0) !== (fuel === 'electric'))).toEqual([])
  })
})
