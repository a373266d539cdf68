// A route minimises cost: free-flow travel time, plus penalties that express preferences and add no duration.
import { KMH_PER_MPS } from '../../../../mobile/domain/geo/speed'
import type { Turn } from '../../../../mobile/domain/routing/graph/turnCodes'
import type { EdgeTraits } from './getEdgeTraits'

/** Costs are integers in this unit. */
const COST_PER_SECOND = 4

interface AvoidedRoad {
  matches: (edge: EdgeTraits) => boolean
  timeFactor: number
  /** Charged on turning onto such a road from any other, so that even a short one is avoided. */
  entryPenaltyS: number
}

const DESTINATION_ONLY_PENALTY_S = 900

const AVOIDED_ROADS: AvoidedRoad[] = [
  { matches: (edge) => edge.roadClass === 'service', timeFactor: 1.5, entryPenaltyS: 20 },
  { matches: (edge) => edge.isDestinationOnly, timeFactor: 1, entryPenaltyS: DESTINATION_ONLY_PENALTY_S },
  { matches: (edge) => edge.isUnpaved, timeFactor: 2.5, entryPenaltyS: 60 },
  { matches: (edge) => edge.isFourWheelDrive, timeFactor: 1.5, entryPenaltyS: 1800 },
  { matches: (edge) => edge.isSeasonal, timeFactor: 1, entryPenaltyS: 4 * 3600 },
]

const U_TURN_PENALTY_S = 90
const INSTRUCTION_PENALTY_S = 1
/** For a turn of 90 degrees. A left turn waits for oncoming traffic. */
const RIGHT_TURN_PENALTY_S = 2
const LEFT_TURN_PENALTY_S = 5

export const getCostPerM = (edge: EdgeTraits): number =>
  AVOIDED_ROADS.reduce(
    (costPerM, { matches, timeFactor }) => (matches(edge) ? costPerM * timeFactor : costPerM),
    (KMH_PER_MPS / edge.speedKmh) * COST_PER_SECOND,
  )

interface TurnTraits {
  from: EdgeTraits
  to: EdgeTraits
  turn: Turn
  angleDeg: number
  passesGate: boolean
}

const getManeuverPenaltyS = ({ turn, angleDeg }: TurnTraits): number => {
  if (turn.kind === 'none' || turn.kind === 'stayOnRoundabout' || turn.kind === 'exitRoundabout') {
    return 0
  }
  if (turn.kind === 'uTurn') {
    return U_TURN_PENALTY_S
  }
  return INSTRUCTION_PENALTY_S + (angleDeg / 90) ** 2 * (angleDeg > 0 ? RIGHT_TURN_PENALTY_S : LEFT_TURN_PENALTY_S)
}

export const getTurnCost = (traits: TurnTraits): number => {
  let penaltyS = getManeuverPenaltyS(traits) + (traits.passesGate ? DESTINATION_ONLY_PENALTY_S : 0)
  for (const { matches, entryPenaltyS } of AVOIDED_ROADS) {
    if (matches(traits.to) && !matches(traits.from)) {
      penaltyS += entryPenaltyS
    }
  }
  return Math.round(penaltyS * COST_PER_SECOND)
}
