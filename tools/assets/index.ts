import path from 'node:path'
import { ROOT_DIRECTORY } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { buildCarArrows } from './buildCarArrows'
import { buildFonts } from './buildFonts'
import { buildImages } from './buildImages'
import { buildPageFonts } from './buildPageFonts'
import { buildWidgetArtwork } from './buildWidgetArtwork'
import { buildWidgetPreviews } from './buildWidgetPreviews'

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets')
const PAGE_FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend/public/fonts')

runCommand(async () => {
  await buildFonts(path.join(ASSET_DIRECTORY, 'fonts'))
  await buildPageFonts(path.join(ASSET_DIRECTORY, 'fonts'), PAGE_FONT_DIRECTORY)
  await buildImages(path.join(ASSET_DIRECTORY, 'images'))
  await buildWidgetArtwork(path.join(ASSET_DIRECTORY, 'widgets'))
  await buildWidgetPreviews(path.join(ASSET_DIRECTORY, 'widgets'), path.join(ASSET_DIRECTORY, 'widgetPreviews'))
  await buildCarArrows(path.join(ASSET_DIRECTORY, 'carArrows'))
  console.log(`Wrote fonts and images to ${ASSET_DIRECTORY} and ${PAGE_FONT_DIRECTORY}`)
})
