import fc from 'fast-check'
import { parseEngineCc } from '@/domain/vehicle/engineSize'

describe('parseEngineCc', () => {
  it.each(['1800', '1 800', '1,800', '1.8', '1,8', '1.80', '1.8L', '1,8 л', '1800 cc', '1800 სმ³'])(
    'reads "%s"',
    (text) => {
      expect(parseEngineCc(text)).toBe(1800)
    },
  )

  it.each(['', '0', '18', '180', '18000', 'V6'])('rejects "%s"', (text) => {
    expect(parseEngineCc(text)).toBeNull()
  })

  it('reads every size in litres as the same size in cc', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 400, max: 9000 }),
        (engineCc) => void expect(parseEngineCc(String(engineCc / 1000))).toBe(engineCc),
      ),
    )
  })
})
