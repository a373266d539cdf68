import fc from 'fast-check'
import { clampTransform, scaleTransform } from '@/domain/documents/zoom'

const LAYOUT = { viewportWidth: 400, viewportHeight: 600, aspectRatio: 2 }
const IDENTITY = { scale: 1, x: 0, y: 0 }

describe('scaleTransform', () => {
  it('keeps the part under the fingers in place', () => {
    expect(scaleTransform(IDENTITY, 2, { x: 100, y: 0 }, LAYOUT).x).toBe(-100)
  })

  it('stops at six times', () => {
    expect(scaleTransform(IDENTITY, 50, { x: 0, y: 0 }, LAYOUT).scale).toBe(6)
  })

  it('centres the photo when it is zoomed out after any pinches', () => {
    const coordinate = fc.integer({ min: -300, max: 300 })
    const pinch = fc.record({ factor: fc.double({ min: 0.2, max: 5, noNaN: true }), x: coordinate, y: coordinate })
    fc.assert(
      fc.property(fc.array(pinch), (pinches) => {
        const { scale, x, y } = [...pinches, { factor: 0.1, x: 40, y: 40 }].reduce(
          (transform, { factor, ...focus }) => scaleTransform(transform, factor, focus, LAYOUT),
          IDENTITY,
        )

        expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0])
      }),
    )
  })
})

describe('clampTransform', () => {
  it("stops a pan at the photo's edges", () => {
    expect(clampTransform({ scale: 4, x: 900, y: -900 }, LAYOUT)).toEqual({ scale: 4, x: 600, y: -100 })
  })
})
