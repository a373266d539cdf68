import type { LocalizedName } from '../../mapPack/LocalizedName'
import { readSections, type SectionFile } from '../../mapPack/openSectionFile'
import type { Sections } from '../../mapPack/sectionFormat'
import { decodeCodeUnits } from '../../mapPack/stringTable'
import { ROAD_NAME_LAYOUT } from '../routingFormat'
import { getEdgeRoad } from './edges'

/** The order of a name's strings in the table. */
export const NAME_LANGUAGES = ['ka', 'en', 'ru'] as const

export class RoadNames {
  private readonly sections: Sections<typeof ROAD_NAME_LAYOUT>

  constructor(file: SectionFile<typeof ROAD_NAME_LAYOUT>) {
    this.sections = readSections(file, ROAD_NAME_LAYOUT)
  }

  getName(edge: number): LocalizedName | null {
    const { roadNameIndexes, nameOffsets, nameCodeUnits } = this.sections
    const nameIndex = roadNameIndexes[getEdgeRoad(edge)]
    if (nameIndex === 0) {
      return null
    }
    const [ka, en, ru] = NAME_LANGUAGES.map((_, languageIndex) => {
      const stringIndex = nameIndex * NAME_LANGUAGES.length + languageIndex
      return decodeCodeUnits(nameCodeUnits.subarray(nameOffsets[stringIndex], nameOffsets[stringIndex + 1]))
    })
    return { ka, en, ru }
  }
}
