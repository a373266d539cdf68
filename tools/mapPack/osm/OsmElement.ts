export type OsmTags = Record<string, string | undefined>

/** In the order of an extract. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const

export interface OsmMember {
  type: (typeof ELEMENT_TYPES)[number]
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

/** By type and then by id, as in an extract. */
export const sortElements = (elements: readonly OsmElement[]): OsmElement[] =>
  elements.toSorted(
    (left, right) => ELEMENT_TYPES.indexOf(left.type) - ELEMENT_TYPES.indexOf(right.type) || left.id - right.id,
  )
