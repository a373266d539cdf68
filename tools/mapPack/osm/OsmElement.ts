export type OsmTags = Record<string, string | undefined>

export interface OsmMember {
  type: 'node' | 'way' | 'relation'
  ref: number
  role: string
}

export interface OsmNodeElement {
  type: 'node'
  id: number
  lat: number
  lon: number
  tags?: OsmTags
}

export interface OsmWayElement {
  type: 'way'
  id: number
  /** Node ids. */
  refs: number[]
  tags?: OsmTags
}

export interface OsmRelationElement {
  type: 'relation'
  id: number
  members: OsmMember[]
  tags?: OsmTags
}

/** The builder's input, as an extract or a generated map provides it. */
export type OsmElement = OsmNodeElement | OsmWayElement | OsmRelationElement
