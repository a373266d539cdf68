const MapScreen = (): null => null

export default MapScreen
