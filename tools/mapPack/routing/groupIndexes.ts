/** The group of `key` is `indexes` from `offsets[key]` up to `offsets[key + 1]`. */
export interface Groups {
  offsets: Uint32Array
  indexes: Uint32Array
}

/** Groups the indexes of `keys` by their values, which are below `keyCount`, with a counting sort. */
export const groupIndexes = (keys: Uint32Array, keyCount: number): Groups => {
  const offsets = new Uint32Array(keyCount + 1)
  for (const key of keys) {
    offsets[key]++
  }
  for (let key = 1; key <= keyCount; key++) {
    offsets[key] += offsets[key - 1]
  }
  const indexes = new Uint32Array(keys.length)
  for (let index = keys.length - 1; index >= 0; index--) {
    indexes[--offsets[keys[index]]] = index
  }
  return { offsets, indexes }
}
