describe('loadVinTables', () => {
  const evaluateAsset = jest.fn(() => ({ schemas: [] }))

  beforeEach(() => {
    jest.resetModules()
    evaluateAsset.mockClear()
    jest.doMock('@/assets/vin/vinTables.json', evaluateAsset)
  })

  it('does not evaluate the table on import', () => {
    require('@/adapters/vinTables/loadVinTables')

    expect(evaluateAsset).not.toHaveBeenCalled()
  })

  it('returns the bundled table', () => {
    const { loadVinTables } = require('@/adapters/vinTables/loadVinTables')

    expect(loadVinTables()).toEqual({ schemas: [] })
  })
})
