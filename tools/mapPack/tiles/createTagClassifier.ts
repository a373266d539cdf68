import type { OsmTags } from '../osm/OsmElement'

export interface TagClassifier<Kind> {
  /** Every tag key that the table uses. */
  keys: string[]
  findKind: (tags: OsmTags) => Kind | undefined
}

/** `tagsByKind` lists each kind's tags as `key=value|value`. */
export const createTagClassifier = <Kind extends string>(tagsByKind: Record<Kind, string[]>): TagClassifier<Kind> => {
  const kindsByTag = new Map<string, Kind>()
  const keys = new Set<string>()
  for (const kind of Object.keys(tagsByKind) as Kind[]) {
    for (const [key, values] of tagsByKind[kind].map((pattern) => pattern.split('='))) {
      keys.add(key)
      values.split('|').forEach((value) => kindsByTag.set(`${key}=${value}`, kind))
    }
  }
  return {
    keys: [...keys],
    findKind: (tags) =>
      Object.entries(tags)
        .map(([key, value]) => (keys.has(key) ? kindsByTag.get(`${key}=${value}`) : undefined))
        .find(Boolean),
  }
}
