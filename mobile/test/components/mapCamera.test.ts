import { renderHook } from '@testing-library/react-native'
import { GEORGIA_CAMERA } from '@/adapters/mapView/MapView'
import { getCameraMove } from '@/components/map/getCameraMove'
import { offsetCameraMove } from '@/components/map/offsetCameraMove'
import { useCameraMove } from '@/components/map/useCameraMove'
import { getBearingDeg } from '@/domain/geo/bearing'
import { getDistanceM } from '@/domain/geo/distance'
import { fromPosition } from '@/domain/geo/mercator'

const SIZE = { width: 390, height: 800 }
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 }
const TBILISI = { lat: 41.7, lon: 44.8 }

describe('getCameraMove', () => {
  it('fits Georgia to the width of a phone', () => {
    expect(getCameraMove(GEORGIA_CAMERA, PADDING, SIZE).view.zoom).toBeCloseTo(5.14, 2)
  })

  it('limits the zoom for bounds of a single point', () => {
    const bounds = { west: 44.8, east: 44.8, south: 41.7, north: 41.7 }

    expect(getCameraMove({ mode: 'fit', bounds }, PADDING, SIZE).view.zoom).toBe(16.5)
  })

  it('shrinks a padding that would cover the whole map', () => {
    const { padding } = getCameraMove(GEORGIA_CAMERA, { ...PADDING, top: 500, bottom: 500 }, SIZE).view

    expect(padding).toMatchObject({ top: 320, bottom: 320 })
  })

  it('puts a followed car three quarters down the visible area', () => {
    const { view } = getCameraMove({ mode: 'follow', center: TBILISI, headingDeg: 90, zoom: 16 }, PADDING, SIZE)

    expect(view).toMatchObject({ center: [44.8, 41.7], bearing: 90, padding: { top: 300, bottom: 300 } })
  })
})

describe('offsetCameraMove', () => {
  const dragMap = (headingDeg, drag) => {
    const move = getCameraMove({ mode: 'follow', center: TBILISI, headingDeg, zoom: 16 }, PADDING, SIZE)
    return fromPosition(offsetCameraMove(move, { zoomDelta: 0, drag }).view.center)
  }

  it.each([30, 90, 200])('shows the road ahead after a drag down at a heading of %d°', (headingDeg) => {
    expect(getBearingDeg(TBILISI, dragMap(headingDeg, { x: 0, y: 100 }))).toBeCloseTo(headingDeg, 1)
  })

  it('shows what lies to the right after a drag to the left', () => {
    expect(getBearingDeg(TBILISI, dragMap(30, { x: -100, y: 0 }))).toBeCloseTo(120, 1)
  })

  it('moves the ground as far as the finger', () => {
    expect(getDistanceM(TBILISI, dragMap(0, { x: 100, y: 0 }))).toBeCloseTo(89, 0)
  })
})

describe('useCameraMove', () => {
  const camera = { mode: 'center', center: TBILISI, zoom: 15 }

  const countMoves = (...laterCameras) => {
    const { result, rerender } = renderHook((props) => useCameraMove(props.camera, PADDING, SIZE), {
      initialProps: { camera },
    })
    const moves = new Set([result.current])
    for (const laterCamera of laterCameras) {
      rerender({ camera: laterCamera })
      moves.add(result.current)
    }
    return moves.size - 1
  }

  it('does not move for an equal camera', () => expect(countMoves({ ...camera })).toBe(0))

  it('does not move for null', () => expect(countMoves(null)).toBe(0))

  it('moves when the same camera returns after null', () => expect(countMoves(null, camera)).toBe(1))
})
