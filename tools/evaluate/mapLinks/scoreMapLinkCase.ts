import { z } from 'zod'
import { getDistanceM } from '../../../mobile/domain/geo/distance'
import { parseSharedText } from '../../../mobile/domain/mapLinks/parseSharedText'
import { type ResolvedLink, resolveMapLink } from '../../../mobile/domain/mapLinks/resolveMapLink'
import type { CaseOutcome, CaseResult } from '../evaluation'

const POINT_TOLERANCE_M = 15

const latLonSchema = z.object({ lat: z.number(), lon: z.number() })

export const mapLinkCaseSchema = z.object({
  id: z.string(),
  input: z.string(),
  expected: z.union([latLonSchema, z.object({ query: z.string() }), z.object({ needsNetwork: z.literal(true) })]),
  /** The centre of the town that a short plus code names. */
  reference: latLonSchema.optional(),
  fallbackQuery: z.string().nullish(),
})

type MapLinkCase = z.infer<typeof mapLinkCaseSchema>

const isExpectedLink = ({ expected, fallbackQuery }: MapLinkCase, link: ResolvedLink): boolean => {
  if ('lat' in expected) {
    return link.kind === 'point' && getDistanceM(expected, link.coordinate) <= POINT_TOLERANCE_M
  }
  if ('query' in expected) {
    return link.kind === 'query' && link.query === expected.query
  }
  return link.kind === 'opaque' && (fallbackQuery === undefined || link.fallbackQuery === fallbackQuery)
}

/** Uses no network. A case is unanswered when its whole input goes to search, as unparseable text does. */
export const scoreMapLinkCase = async (linkCase: MapLinkCase): Promise<CaseResult> => {
  const link = await resolveMapLink(parseSharedText(linkCase.input), {
    readRedirect: async () => null,
    findLocality: async () => linkCase.reference ?? null,
  })
  const failure: CaseOutcome = link.kind === 'query' && link.query === linkCase.input.trim() ? 'unanswered' : 'mismatch'
  return {
    outcome: isExpectedLink(linkCase, link) ? 'match' : failure,
    description: `${linkCase.id}: expected ${JSON.stringify(linkCase.expected)}, actual ${JSON.stringify(link)}`,
  }
}
