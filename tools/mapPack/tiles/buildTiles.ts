import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { TILE_FILE_NAMES } from '../../../mobile/domain/mapStyle/tileSchema'
import type { BuildContext, BuildStep } from '../BuildStep'
import type { OsmData } from '../osm/OsmData'
import { createAreaFeatures } from './areaFeatures'
import { createBackdropFeatures } from './backdropFeatures'
import { createGlyphFiles } from './createGlyphFiles'
import { createSpriteFiles } from './createSpriteFiles'
import { createLineFeatures } from './lineFeatures'
import { createHouseNumberFeatures, createPoiFeatures, createSettlementFeatures } from './pointFeatures'
import { createRoadFeatures, createStreetNameFeatures } from './roadFeatures'
import type { TileFeature } from './TileFeature'
import { writeBackdropArchive, writeDetailArchive } from './vectorArchives'
import { writeTerrainArchive } from './writeTerrainArchive'

function* createBaseFeatures({ osm, boundaries }: BuildContext): Generator<TileFeature> {
  yield* createAreaFeatures(osm)
  yield* createLineFeatures(osm)
  yield* createRoadFeatures(osm)
  yield* createSettlementFeatures(osm, boundaries.territory)
  yield* createPoiFeatures(osm)
}

function* createStreetLabelFeatures(osm: OsmData): Generator<TileFeature> {
  yield* createStreetNameFeatures(osm)
  yield* createHouseNumberFeatures(osm)
}

/** Writes everything that the map view reads: tile archives, glyphs and icons. */
export const buildTiles: BuildStep = async (context) => {
  const { osm, boundaries, getElevationM, outputDirectory, reportProgress } = context
  const { backdrop, features, streetLabels, terrain } = TILE_FILE_NAMES
  const { bounds } = boundaries
  const getPath = (fileName: string): string => path.join(outputDirectory, fileName)

  reportProgress('Drawing glyphs and icons')
  const assetFiles = { ...createGlyphFiles(), ...createSpriteFiles() }
  await Promise.all(Object.entries(assetFiles).map(([fileName, bytes]) => writeFile(getPath(fileName), bytes)))

  reportProgress('Tiling the sea and the borders')
  writeBackdropArchive(getPath(backdrop), createBackdropFeatures(context), bounds)
  reportProgress('Tiling roads, areas and places')
  writeDetailArchive(getPath(features), createBaseFeatures(context), bounds)
  reportProgress('Tiling street labels')
  writeDetailArchive(getPath(streetLabels), createStreetLabelFeatures(osm), bounds)
  if (getElevationM) {
    reportProgress('Tiling the terrain')
    writeTerrainArchive(getPath(terrain), getElevationM, bounds)
  }

  return {
    base: [backdrop, features, ...(getElevationM ? [terrain] : []), ...Object.keys(assetFiles)],
    streetNames: [streetLabels],
  }
}
