/** Once `rows` are joined, row `index` spans `offsets[index]` up to `offsets[index + 1]`. */
export const getRowOffsets = (rows: readonly ArrayLike<unknown>[]): Uint32Array => {
  const offsets = new Uint32Array(rows.length + 1)
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index] + row.length
  })
  return offsets
}
