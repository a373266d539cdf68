import type { OsmData, OsmNode, OsmRelation } from './OsmData'
import type { OsmMember } from './OsmElement'

export const getMemberIds = (relation: OsmRelation, type: OsmMember['type'], role: string): number[] =>
  relation.members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref)

/** Leaves out members that are not in the extract. */
export const findMemberNodes = (osm: OsmData, relation: OsmRelation, role: string): OsmNode[] =>
  getMemberIds(relation, 'node', role).flatMap((nodeId) => osm.findNode(nodeId) ?? [])
