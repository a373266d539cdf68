import { mkdir, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import { Resvg } from '@resvg/resvg-js'
import { build } from 'esbuild'
import { BODY_TYPES, type BodyType } from '../../mobile/domain/vehicle/vehicle'
import { ROOT_DIRECTORY } from '../utils/paths'

const BUNDLE_PATH = path.join(ROOT_DIRECTORY, '.cache/assets/renderArtwork.cjs')
const WIDTH_PX = 480

const RENDERER_SOURCE = `
  import { createElement } from 'react'
  import { renderToStaticMarkup } from 'react-dom/server'
  import VehicleArtwork from './components/vehicleArtwork/VehicleArtwork'

  export const renderArtwork = (bodyType) =>
    renderToStaticMarkup(createElement(VehicleArtwork, { bodyType, paint: 'white', width: ${WIDTH_PX} }))
`

/** Bundles the app's `VehicleArtwork` with the browser builds of its libraries, which render HTML with inline SVG. */
const loadRenderer = async (): Promise<(bodyType: BodyType) => string> => {
  await build({
    stdin: { contents: RENDERER_SOURCE, resolveDir: path.join(ROOT_DIRECTORY, 'mobile') },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    jsx: 'automatic',
    bundle: true,
    platform: 'node',
    outfile: BUNDLE_PATH,
  })
  return createRequire(BUNDLE_PATH)(BUNDLE_PATH).renderArtwork
}

export const buildWidgetArtwork = async (outputDirectory: string): Promise<void> => {
  await mkdir(outputDirectory, { recursive: true })
  const renderArtwork = await loadRenderer()
  for (const bodyType of BODY_TYPES) {
    const svg = renderArtwork(bodyType).replace(/^.*<svg(.*<\/svg>).*$/s, '<svg xmlns="http://www.w3.org/2000/svg"$1')
    const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render()
    await writeFile(path.join(outputDirectory, `${bodyType}.png`), image.asPng())
  }
}
