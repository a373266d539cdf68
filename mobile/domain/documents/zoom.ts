/** The geometry of pinch and pan. Positions are relative to the viewport's centre. Worklets run on the UI thread. */
export type ZoomTransform = {
  scale: number
  x: number
  y: number
}

export interface ZoomLayout {
  viewportWidth: number
  viewportHeight: number
  /** The photo's width divided by its height. At scale 1 it fits inside the viewport. */
  aspectRatio: number
}

const MAX_SCALE = 6

const clampOffset = (offset: number, photoSize: number, viewportSize: number): number => {
  'worklet'
  const maxOffset = Math.max(0, (photoSize - viewportSize) / 2)
  return Math.min(maxOffset, Math.max(-maxOffset, offset))
}

/** Limits the offsets so that an edge of the photo never moves inside an edge of the viewport that it can cover. */
export const clampTransform = ({ scale, x, y }: ZoomTransform, layout: ZoomLayout): ZoomTransform => {
  'worklet'
  const { viewportWidth, viewportHeight, aspectRatio } = layout
  const photoWidth = Math.min(viewportWidth, viewportHeight * aspectRatio) * scale
  return {
    scale,
    x: clampOffset(x, photoWidth, viewportWidth),
    y: clampOffset(y, photoWidth / aspectRatio, viewportHeight),
  }
}

/** Multiplies the scale by `factor` and keeps the part of the photo that is under `focus` there. */
export const scaleTransform = (
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  layout: ZoomLayout,
): ZoomTransform => {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor))
  const ratio = scale / transform.scale
  return clampTransform(
    { scale, x: focus.x + (transform.x - focus.x) * ratio, y: focus.y + (transform.y - focus.y) * ratio },
    layout,
  )
}
