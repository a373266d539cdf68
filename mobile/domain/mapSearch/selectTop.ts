/** Returns the `limit` items of the highest score, in descending order. Faster than sorting when `limit` is small. */
export const selectTop = <Item extends { score: number }>(items: Item[], limit: number): Item[] => {
  const topItems: Item[] = []
  for (const item of items) {
    let position = topItems.length
    while (position > 0 && topItems[position - 1].score < item.score) {
      position--
    }
    if (position < limit) {
      topItems.splice(position, 0, item)
      topItems.length = Math.min(topItems.length, limit)
    }
  }
  return topItems
}
