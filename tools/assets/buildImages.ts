import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { CAR_SYMBOL, composeSvg, ICON_BACKGROUND, LOGO } from './logo'
import { writePng } from './writePng'

/** Fits the logo in the safe zone of an Android adaptive icon: a circle of 66 dp on a layer of 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.66

const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, svg: composeSvg(LOGO, 1, ICON_BACKGROUND) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, svg: composeSvg(LOGO, ADAPTIVE_ICON_SCALE) },
  { fileName: 'monochrome-icon.png', sizePx: 432, svg: composeSvg(LOGO, ADAPTIVE_ICON_SCALE) },
  { fileName: 'splash-icon.png', sizePx: 1024, svg: composeSvg(LOGO, 1) },
  // The complete logo is not legible at the status bar's 24 dp.
  { fileName: 'notification-icon.png', sizePx: 96, svg: composeSvg(CAR_SYMBOL, 1.28) },
]

export const buildImages = async (outputDirectory: string): Promise<void> => {
  await mkdir(outputDirectory, { recursive: true })
  for (const { fileName, sizePx, svg } of IMAGES) {
    await writePng(path.join(outputDirectory, fileName), svg, { mode: 'width', value: sizePx })
  }
}
