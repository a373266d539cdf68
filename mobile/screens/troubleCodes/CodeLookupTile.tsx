const CodeLookupTile = (): null => null

export default CodeLookupTile
