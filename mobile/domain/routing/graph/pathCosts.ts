// The rules that the search of the hierarchy shares with the builder's plain Dijkstra, so that their costs are equal.
import type { EdgePosition } from './findEdgePositions'

/** The cost from the start of the position's edge to the position. */
export const getOffsetCost = ({ offsetM }: EdgePosition, costPerM: number): number => Math.floor(offsetM * costPerM)

/** The pairs whose destination lies ahead of the origin on the same edge. */
export const findPairsOnOneEdge = (
  origins: EdgePosition[],
  destinations: EdgePosition[],
): { origin: EdgePosition; destination: EdgePosition }[] =>
  origins.flatMap((origin) =>
    destinations
      .filter(({ edge, offsetM }) => edge === origin.edge && offsetM >= origin.offsetM)
      .map((destination) => ({ origin, destination })),
  )

/** Of several equally cheap items, returns the first. */
export const findCheapestItem = <Item extends { cost: number }>(items: Item[]): Item | null =>
  items.reduce<Item | null>((cheapest, item) => (cheapest && cheapest.cost <= item.cost ? cheapest : item), null)
