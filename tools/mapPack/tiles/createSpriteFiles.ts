import { Resvg } from '@resvg/resvg-js'
import { SPRITE_FILE_STEM } from '../../../mobile/domain/mapStyle/tileSchema'
import { SPRITE_IMAGES } from './spriteImages'

/** MapLibre requests the `@2x` sheet on every dense screen, so that sheet is drawn for the densest ones. */
const PIXEL_RATIOS_BY_SUFFIX = { '': 1, '@2x': 3 }

/** Draws the images in one row. */
const renderSheet = (pixelRatio: number): { png: Uint8Array; index: object } => {
  const index: Record<string, object> = {}
  let elements = ''
  let x = 0
  for (const [name, image] of Object.entries(SPRITE_IMAGES)) {
    const width = image.width * pixelRatio
    const height = image.height * pixelRatio
    index[name] = { x, y: 0, width, height, pixelRatio }
    elements += `<svg x="${x}" width="${width}" height="${height}" viewBox="0 0 ${image.width} ${image.height}">${image.elements}</svg>`
    x += width
  }
  const sheetHeight = Math.max(...Object.values(SPRITE_IMAGES).map(({ height }) => height)) * pixelRatio
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${x}" height="${sheetHeight}">${elements}</svg>`
  return { png: new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng(), index }
}

/** Returns the bytes of MapLibre's sprite files by file name. */
export const createSpriteFiles = (): Record<string, Uint8Array> => {
  const files: Record<string, Uint8Array> = {}
  for (const [suffix, pixelRatio] of Object.entries(PIXEL_RATIOS_BY_SUFFIX)) {
    const { png, index } = renderSheet(pixelRatio)
    files[`${SPRITE_FILE_STEM}${suffix}.png`] = png
    files[`${SPRITE_FILE_STEM}${suffix}.json`] = Buffer.from(JSON.stringify(index))
  }
  return files
}
