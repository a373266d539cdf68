import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec'
import { getStoredNamePrefix, listInstallationFiles, type MapInstallation } from '../mapPack/installation'
import type { Language } from '../settings/settings'
import { createGroundLayers } from './groundLayers'
import { createLabelLayers } from './labelLayers'
import type { MapPalette } from './palettes'
import { createRoadLayers } from './roadLayers'
import { getGlyphFileName, SPRITE_FILE_STEM, TERRAIN_TILE_SIZE, TILE_FILE_NAMES } from './tileSchema'

interface MapStyleOptions {
  installation: MapInstallation
  /** The URL of the directory that holds the packs' files, with a trailing slash. */
  directoryUrl: string
  palette: MapPalette
  language: Language
}

/** Street labels are an optional download, and a pack that was built without elevation has no terrain. */
const createSources = (installation: MapInstallation, directoryUrl: string): Record<string, SourceSpecification> => {
  const files = listInstallationFiles(installation)
  const sources: Record<string, SourceSpecification> = {}
  for (const [sourceId, fileName] of Object.entries(TILE_FILE_NAMES)) {
    const file = files.find(({ name }) => name === fileName)
    if (file) {
      const url = `pmtiles://${directoryUrl}${file.storedName}`
      sources[sourceId] =
        sourceId === 'terrain' ? { type: 'raster-dem', url, tileSize: TERRAIN_TILE_SIZE } : { type: 'vector', url }
    }
  }
  return sources
}

/** Returns a MapLibre style that reads nothing but the installed files. */
export const createMapStyle = ({
  installation,
  directoryUrl,
  palette,
  language,
}: MapStyleOptions): StyleSpecification => {
  const urlPrefix = directoryUrl + getStoredNamePrefix(installation.manifest, 'base')
  const sources = createSources(installation, directoryUrl)
  const layers = [...createGroundLayers(palette), ...createRoadLayers(palette), ...createLabelLayers(palette, language)]
  return {
    version: 8,
    glyphs: urlPrefix + getGlyphFileName('{fontstack}', '{range}'),
    sprite: urlPrefix + SPRITE_FILE_STEM,
    sources,
    layers: layers.filter((layer) => layer.type === 'background' || layer.source in sources),
  }
}
