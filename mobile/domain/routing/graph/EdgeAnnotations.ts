import { readSections, type SectionFile } from '../../mapPack/openSectionFile'
import type { Sections } from '../../mapPack/sectionFormat'
import { type Hazard, HAZARD_TYPES } from '../DrivingRoute'
import { ANNOTATION_LAYOUT } from '../routingFormat'
import { groupRecordsByEdge } from './groupRecordsByEdge'
import { decodeLane, type MappedLane } from './laneMasks'

export interface EdgeHazard extends Pick<Hazard, 'type' | 'limitKmh' | 'elevationM'> {
  edge: number
  offsetM: number
}

/** The part of an average-speed section that lies on one edge. */
export interface AverageSpeedPart {
  edge: number
  sectionId: number
  startOffsetM: number
  endOffsetM: number
  limitKmh: number
}

/** What lies along the edges and does not affect the choice of a route. */
export class EdgeAnnotations {
  private readonly sections: Sections<typeof ANNOTATION_LAYOUT>
  private readonly hazardRecords: Map<number, number[]>
  private readonly averageSpeedRecords: Map<number, number[]>
  private readonly laneRecords: Map<number, number[]>

  constructor(file: SectionFile<typeof ANNOTATION_LAYOUT>) {
    this.sections = readSections(file, ANNOTATION_LAYOUT)
    this.hazardRecords = groupRecordsByEdge(this.sections.hazardEdges)
    this.averageSpeedRecords = groupRecordsByEdge(this.sections.averageSpeedEdges)
    this.laneRecords = groupRecordsByEdge(this.sections.laneEdges)
  }

  /** By edge. `NO_ELEVATION` inside a tunnel or on a bridge; empty in a pack without elevation. */
  get startElevationsM(): Int16Array {
    return this.sections.edgeStartElevationsM
  }

  /** In order of offset. */
  findHazards(edge: number): EdgeHazard[] | undefined {
    return this.hazardRecords.get(edge)?.map(this.readHazard)
  }

  /** In order of offset. */
  findAverageSpeedParts(edge: number): AverageSpeedPart[] | undefined {
    return this.averageSpeedRecords.get(edge)?.map(this.readAverageSpeedPart)
  }

  /** The lanes at the end of `edge`, from left to right. */
  getLanes(edge: number): MappedLane[] {
    return this.laneRecords.get(edge)?.map((record) => decodeLane(this.sections.laneMasks[record])) ?? []
  }

  private readonly readHazard = (record: number): EdgeHazard => {
    const type = HAZARD_TYPES[this.sections.hazardTypes[record]]
    const value = this.sections.hazardValues[record] || null
    return {
      type,
      edge: this.sections.hazardEdges[record],
      offsetM: this.sections.hazardOffsetsM[record],
      limitKmh: type === 'speedCamera' ? value : null,
      elevationM: type === 'mountainPass' ? value : null,
    }
  }

  private readonly readAverageSpeedPart = (record: number): AverageSpeedPart => ({
    edge: this.sections.averageSpeedEdges[record],
    sectionId: this.sections.averageSpeedSectionIds[record],
    startOffsetM: this.sections.averageSpeedStartOffsetsM[record],
    endOffsetM: this.sections.averageSpeedEndOffsetsM[record],
    limitKmh: this.sections.averageSpeedLimitsKmh[record],
  })
}
