const ParkingTile = (): null => null

export default ParkingTile
