// The numbering of edges that routingFormat.ts describes.
export const getForwardEdge = (road: number): number => road * 2

export const getRoadEdges = (road: number): [forward: number, backward: number] => [road * 2, road * 2 + 1]

export const getOppositeEdge = (edge: number): number => edge ^ 1

export const getEdgeRoad = (edge: number): number => edge >> 1

export const isForwardEdge = (edge: number): boolean => (edge & 1) === 0
