import type { OsmTags } from './OsmElement'

/** Accepts any thousands separator and a trailing note, as in `1 200 (2014)`. Null unless the count is positive. */
export const parsePopulation = ({ population = '' }: OsmTags): number | null =>
  parseInt(population.replace(/[\s,.](?=\d{3}\b)/g, '').match(/\d+/)?.[0] ?? '', 10) || null
