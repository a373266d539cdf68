import { screen } from '@testing-library/react-native'
import { renderApp } from '../support/renderApp'
import { PRIUS } from '../support/samples'

jest.mock('@/assets/vin/vinTables.json', () => mockTable('vinTables.json'))
jest.mock('@/domain/vehicle/typeCodes/makes', () => mockTable('typeCodes/makes'))
jest.mock('@/domain/vehicle/frameNumbers/makes', () => mockTable('frameNumbers/makes'))
jest.mock('@/domain/vehicle/identifier/wmiMakes', () => mockTable('wmiMakes'))
jest.mock('@/domain/vehicle/catalog/additionalModels', () => mockTable('additionalModels'))

/** A declaration, because a static import of a table would call it before any constant of this file exists. */
function mockTable(moduleName) {
  throw new Error(`${moduleName} was evaluated at startup`)
}

describe('startup', () => {
  it('renders Home without loading any VIN table', async () => {
    await renderApp({ vehicles: [PRIUS] })

    expect(screen.getByText('Toyota Prius')).toBeOnTheScreen()
  })
})
