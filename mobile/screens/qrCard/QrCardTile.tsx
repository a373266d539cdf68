const QrCardTile = (): null => null

export default QrCardTile
