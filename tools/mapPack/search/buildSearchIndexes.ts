import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { PACK_IDS, type PackId } from '../../../mobile/domain/mapPack/manifest'
import { SEARCH_FILE_NAMES } from '../../../mobile/domain/mapSearch/searchFormat'
import type { Territory } from '../../../mobile/domain/routing/territory'
import type { BuildStep } from '../BuildStep'
import type { OsmData } from '../osm/OsmData'
import { encodeSearchFile } from './encodeSearchFile'
import { createAreaLookup, readSettlements } from './readSettlements'
import { readSites } from './readSites'
import { readStreets } from './readStreets'
import type { SearchFeature } from './SearchFeature'

const DISTRICT_RADIUS_M = 500

export const readSearchFeatures = (osm: OsmData, territory: Territory): Record<PackId, SearchFeature[]> => {
  const settlements = readSettlements(osm, territory)
  const streets = readStreets(osm, territory)
  const sites = readSites(osm, territory, streets)

  const findSettlement = createAreaLookup(settlements)
  const districts = sites.filter(({ category }) => category === 'district')
  const findDistrict = createAreaLookup(districts.map((district) => ({ ...district, radiusM: DISTRICT_RADIUS_M })))
  const addAreas = (feature: SearchFeature): SearchFeature => ({
    ...feature,
    area: findSettlement(feature.point),
    district: findDistrict(feature.point),
  })
  return { base: [...settlements, ...sites.map(addAreas)], streetNames: streets.map(addAreas) }
}

export const buildSearchIndexes: BuildStep = async ({ buildId, osm, boundaries, outputDirectory, reportProgress }) => {
  reportProgress('Reading settlements, sites, streets and addresses')
  const features = readSearchFeatures(osm, boundaries.territory)
  reportProgress(`Indexing ${features.base.length} settlements and sites, and ${features.streetNames.length} streets`)
  for (const packId of PACK_IDS) {
    await writeFile(path.join(outputDirectory, SEARCH_FILE_NAMES[packId]), encodeSearchFile(buildId, features[packId]))
  }
  return { base: [SEARCH_FILE_NAMES.base], streetNames: [SEARCH_FILE_NAMES.streetNames] }
}
