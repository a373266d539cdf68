const PriceHistoryTile = (): null => null

export default PriceHistoryTile
