import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { BODY_TYPES, type BodyType } from '../../mobile/domain/vehicle/vehicle'
import { loadAppSource } from './loadAppSource'
import { writePng } from './writePng'

const WIDTH_PX = 480

const RENDERER_SOURCE = `
  import { createElement } from 'react'
  import { renderToStaticMarkup } from 'react-dom/server'
  import VehicleArtwork from './components/vehicleArtwork/VehicleArtwork'

  export const renderArtwork = (bodyType) =>
    renderToStaticMarkup(createElement(VehicleArtwork, { bodyType, paint: 'white', width: ${WIDTH_PX} }))
`

/** Turns the inline SVG of `html` into a document of its own. */
const extractSvg = (html: string): string =>
  html.replace(/^.*<svg(.*<\/svg>).*$/s, '<svg xmlns="http://www.w3.org/2000/svg"$1')

/** Renders the app's car drawings as the image files that widgets need. */
export const buildWidgetArtwork = async (outputDirectory: string): Promise<void> => {
  await mkdir(outputDirectory, { recursive: true })
  const renderArtwork = await loadAppSource<(bodyType: BodyType) => string>('renderArtwork', RENDERER_SOURCE)
  for (const bodyType of BODY_TYPES) {
    await writePng(path.join(outputDirectory, `${bodyType}.png`), extractSvg(renderArtwork(bodyType)))
  }
}
