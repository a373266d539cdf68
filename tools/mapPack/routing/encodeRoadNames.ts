import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import { encodeStringTable } from '../../../mobile/domain/mapPack/stringTable'
import { NAME_LANGUAGES } from '../../../mobile/domain/routing/graph/RoadNames'
import type { ROAD_NAME_LAYOUT } from '../../../mobile/domain/routing/routingFormat'
import { Interner } from '../Interner'
import { toUint16Indexes } from './toUint16Indexes'

const listSpellings = (name: LocalizedName | null): string[] => NAME_LANGUAGES.map((language) => name?.[language] ?? '')

/** `names` has one element a road. */
export const encodeRoadNames = (names: (LocalizedName | null)[]): Sections<typeof ROAD_NAME_LAYOUT> => {
  const distinctNames = new Interner<LocalizedName | null>((name) => name && listSpellings(name).join('\n'))
  distinctNames.intern(null)
  const indexes = names.map((name) => distinctNames.intern(name))
  const { offsets, codeUnits } = encodeStringTable(distinctNames.values.flatMap(listSpellings))
  return {
    roadNameIndexes: toUint16Indexes('roadNameIndexes', indexes),
    nameOffsets: offsets,
    nameCodeUnits: codeUnits,
  }
}
