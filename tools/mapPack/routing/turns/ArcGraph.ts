/** A directed graph as parallel arrays with one element an arc. */
export interface ArcGraph {
  vertexCount: number
  sources: Uint32Array
  targets: Uint32Array
  costs: Uint32Array
  turnCodes: Uint8Array
}
