const SymptomsTile = (): null => null

export default SymptomsTile
