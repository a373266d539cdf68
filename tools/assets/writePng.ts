import { writeFile } from 'node:fs/promises'
import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js'

/** Without `fitTo`, the image has the size that `svg` declares. */
export const writePng = (filePath: string, svg: string, fitTo?: ResvgRenderOptions['fitTo']): Promise<void> =>
  writeFile(filePath, new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render().asPng())
