const AuctionHistoryTile = (): null => null

export default AuctionHistoryTile
