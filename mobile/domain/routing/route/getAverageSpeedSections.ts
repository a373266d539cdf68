import type { AverageSpeedSection } from '../DrivingRoute'
import type { EdgeAnnotations } from '../graph/EdgeAnnotations'
import type { TracedPath } from './tracePath'

const MAX_GAP_M = 1
/** A route that only crosses the controlled road shares a few metres with the section. */
const MIN_SECTION_LENGTH_M = 200

/** A section that the route joins or leaves midway is cut to the part that it drives. */
export const getAverageSpeedSections = (annotations: EdgeAnnotations, path: TracedPath): AverageSpeedSection[] => {
  const { edges, edgeStartsM, distanceM } = path
  const sections: AverageSpeedSection[] = []
  const latestSectionById = new Map<number, AverageSpeedSection>()
  for (let index = 0; index < edges.length; index++) {
    const parts = annotations.findAverageSpeedParts(edges[index])
    if (!parts) {
      continue
    }
    for (const { sectionId, startOffsetM, endOffsetM, limitKmh } of parts) {
      const startM = Math.max(0, edgeStartsM[index] + startOffsetM)
      const endM = Math.min(distanceM, edgeStartsM[index] + endOffsetM)
      const latestSection = latestSectionById.get(sectionId)
      if (latestSection && startM - latestSection.endM < MAX_GAP_M) {
        latestSection.endM = endM
      } else {
        const section = { startM, endM, limitKmh }
        sections.push(section)
        latestSectionById.set(sectionId, section)
      }
    }
  }
  return sections.filter(({ startM, endM }) => endM - startM >= MIN_SECTION_LENGTH_M)
}
