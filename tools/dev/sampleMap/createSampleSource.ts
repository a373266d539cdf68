import type { MapSource } from '../../mapPack/buildMapPacks'
import { OsmData } from '../../mapPack/osm/OsmData'
import { createElevationModel } from './createElevationModel'
import { addHazards } from './hazards'
import { addHighways } from './highways'
import { addLandscape } from './landscape'
import { addPlaces } from './places'
import { SampleOsm } from './SampleOsm'
import { addTbilisi } from './tbilisi/addTbilisi'
import { addTerritory } from './territory'
import { addTowns } from './towns'

/** A sketch of Georgia for development and tests. Its towns are where they belong; its roads are approximate. */
export const createSampleSource = (): MapSource => {
  const osm = new SampleOsm()
  addTerritory(osm)
  addLandscape(osm)
  addTowns(osm)
  addHighways(osm)
  addHazards(osm)
  addPlaces(osm)
  addTbilisi(osm)
  return {
    name: 'Sample map',
    dataDate: '2027-01-01',
    credits: ['Sample map, not for driving', 'Outline: Natural Earth'],
    osm: OsmData.fromElements(osm.elements),
    getElevationM: createElevationModel(),
  }
}
