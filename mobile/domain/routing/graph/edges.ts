export const getForwardEdge = (road: number): number => road * 2

export const getOppositeEdge = (edge: number): number => edge ^ 1

export const getEdgeRoad = (edge: number): number => edge >> 1

export const isForwardEdge = (edge: number): boolean => (edge & 1) === 0

/** Maps each edge to the indexes at which it occurs in `recordEdges`, the edge column of a small table. */
export const groupRecordsByEdge = (recordEdges: Uint32Array): Map<number, number[]> => {
  const recordsByEdge = new Map<number, number[]>()
  recordEdges.forEach((edge, recordIndex) => {
    recordsByEdge.set(edge, [...(recordsByEdge.get(edge) ?? []), recordIndex])
  })
  return recordsByEdge
}
