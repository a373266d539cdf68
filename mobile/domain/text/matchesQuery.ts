const foldText = (text: string): string => text.toLowerCase().replace(/[\s.-]/g, '')

/** True when `text` contains every word of `query`, ignoring case, spaces, dots and hyphens. */
export const matchesQuery = (text: string, query: string): boolean => {
  const foldedText = foldText(text)
  return query.split(/\s+/).every((word) => foldedText.includes(foldText(word)))
}
