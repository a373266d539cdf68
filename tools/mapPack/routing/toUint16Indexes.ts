const MAX_UINT16 = 0xffff

/** Throws rather than let an index wrap around. */
export const toUint16Indexes = (sectionName: string, indexes: number[]): Uint16Array => {
  const overflowingIndex = indexes.find((index) => index > MAX_UINT16)
  if (overflowingIndex !== undefined) {
    throw new Error(`Index ${overflowingIndex} in ${sectionName} exceeds the pack format's limit of ${MAX_UINT16}`)
  }
  return new Uint16Array(indexes)
}
