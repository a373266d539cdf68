const LocationSection = (): null => null

export default LocationSection
