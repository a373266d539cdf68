import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { Resvg } from '@resvg/resvg-js'
import { BODY_TYPES, type BodyType } from '../../mobile/domain/vehicle/vehicle'
import { loadAppSource } from './loadAppSource'

const WIDTH_PX = 480

const RENDERER_SOURCE = `
  import { createElement } from 'react'
  import { renderToStaticMarkup } from 'react-dom/server'
  import VehicleArtwork from './components/vehicleArtwork/VehicleArtwork'

  export const renderArtwork = (bodyType) =>
    renderToStaticMarkup(createElement(VehicleArtwork, { bodyType, paint: 'white', width: ${WIDTH_PX} }))
`

export const buildWidgetArtwork = async (outputDirectory: string): Promise<void> => {
  await mkdir(outputDirectory, { recursive: true })
  const renderArtwork = await loadAppSource<(bodyType: BodyType) => string>('renderArtwork', RENDERER_SOURCE)
  for (const bodyType of BODY_TYPES) {
    const svg = renderArtwork(bodyType).replace(/^.*<svg(.*<\/svg>).*$/s, '<svg xmlns="http://www.w3.org/2000/svg"$1')
    const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render()
    await writeFile(path.join(outputDirectory, `${bodyType}.png`), image.asPng())
  }
}
