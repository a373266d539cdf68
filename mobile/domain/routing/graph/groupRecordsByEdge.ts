/** Maps each edge to the indexes at which it occurs in `recordEdges`, the edge column of a small table. */
export const groupRecordsByEdge = (recordEdges: Uint32Array): Map<number, number[]> => {
  const recordsByEdge = new Map<number, number[]>()
  recordEdges.forEach((edge, recordIndex) => {
    recordsByEdge.set(edge, [...(recordsByEdge.get(edge) ?? []), recordIndex])
  })
  return recordsByEdge
}
