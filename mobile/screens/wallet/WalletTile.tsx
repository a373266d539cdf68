const WalletTile = (): null => null

export default WalletTile
