import type { PathCommand } from 'opentype.js'

// MapLibre's glyph encoding: a 3 px border, and 8 px of distance over 255 levels with the outline at level 191.
const BORDER_PX = 3
const RADIUS_PX = 8
const OUTLINE_LEVEL = 191
const CURVE_STEP_COUNT = 4

interface Point {
  x: number
  y: number
}

interface Segment {
  start: Point
  end: Point
}

export interface DistanceField {
  /** The outline's box, without the border. `y` grows downwards from the baseline. */
  x: number
  y: number
  width: number
  height: number
  levels: Uint8Array
}

/** De Casteljau's algorithm, for a line or a Bézier curve of any degree. */
const getCurvePoint = (controlPoints: Point[], fraction: number): Point => {
  if (controlPoints.length === 1) {
    return controlPoints[0]
  }
  const midpoints = controlPoints.slice(1).map((end, index) => {
    const start = controlPoints[index]
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction }
  })
  return getCurvePoint(midpoints, fraction)
}

const flattenOutline = (commands: PathCommand[]): Segment[] => {
  const contours: Point[][] = []
  for (const command of commands.filter((candidate) => candidate.type !== 'Z')) {
    const end = { x: command.x, y: command.y }
    if (command.type === 'M') {
      contours.push([])
    }
    const contour = contours[contours.length - 1]
    if (command.type === 'Q' || command.type === 'C') {
      const handles = [
        { x: command.x1, y: command.y1 },
        ...(command.type === 'C' ? [{ x: command.x2, y: command.y2 }] : []),
      ]
      const controlPoints = [contour[contour.length - 1], ...handles, end]
      for (let step = 1; step < CURVE_STEP_COUNT; step++) {
        contour.push(getCurvePoint(controlPoints, step / CURVE_STEP_COUNT))
      }
    }
    contour.push(end)
  }
  return contours.flatMap((contour) =>
    contour.map((start, index): Segment => ({ start, end: contour[(index + 1) % contour.length] })),
  )
}

/** Positive inside the outline, by the non-zero winding rule. */
const getSignedDistance = (segments: Segment[], x: number, y: number): number => {
  let minSquaredDistance = Infinity
  let windingNumber = 0
  for (const { start, end } of segments) {
    const deltaX = end.x - start.x
    const deltaY = end.y - start.y
    const projection = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1)
    const fraction = Math.max(0, Math.min(1, projection))
    const gapX = start.x + deltaX * fraction - x
    const gapY = start.y + deltaY * fraction - y
    minSquaredDistance = Math.min(minSquaredDistance, gapX * gapX + gapY * gapY)
    if (start.y <= y !== end.y <= y && x < start.x + ((y - start.y) / deltaY) * deltaX) {
      windingNumber += Math.sign(deltaY)
    }
  }
  return Math.sqrt(minSquaredDistance) * (windingNumber === 0 ? -1 : 1)
}

/** Returns null for a glyph without an outline, such as a space. */
export const renderDistanceField = (commands: PathCommand[]): DistanceField | null => {
  const segments = flattenOutline(commands)
  if (segments.length === 0) {
    return null
  }
  const xs = segments.map(({ start }) => start.x)
  const ys = segments.map(({ start }) => start.y)
  const x = Math.floor(Math.min(...xs))
  const y = Math.floor(Math.min(...ys))
  const width = Math.ceil(Math.max(...xs)) - x
  const height = Math.ceil(Math.max(...ys)) - y

  const columnCount = width + 2 * BORDER_PX
  const levels = new Uint8ClampedArray(columnCount * (height + 2 * BORDER_PX)).map((_, index) => {
    const pixelX = x - BORDER_PX + (index % columnCount) + 0.5
    const pixelY = y - BORDER_PX + Math.floor(index / columnCount) + 0.5
    return OUTLINE_LEVEL + (255 * getSignedDistance(segments, pixelX, pixelY)) / RADIUS_PX
  })
  return { x, y, width, height, levels: new Uint8Array(levels) }
}
