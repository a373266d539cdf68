const MapStorageSection = (): null => null

export default MapStorageSection
