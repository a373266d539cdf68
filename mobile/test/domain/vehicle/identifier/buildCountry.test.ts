import { getBuildCountry } from '@/domain/vehicle/identifier/buildCountry'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'

describe('getBuildCountry', () => {
  it.each([
    ['a Japanese WMI', 'JTDKN3DU6A0123456', 'JP'],
    ['a US WMI', '4T1BF1FK0DU123456', 'US'],
    ['a Mexican WMI', '3VWD67AJ0GM123456', 'MX'],
    ['a German plant code', 'WDB2110561A123456', 'DE'],
    ['a German WMI with a US plant code', 'WDC1641861A123456', 'US'],
    ['a German WMI with a Slovak plant code', 'WVGZZZ7LZ6D123456', 'SK'],
    ['a Ford from Turkey', 'WF0XXXTTFX8A12345', 'TR'],
    ['a Toyota Aygo', 'JTDKG12C20N123456', 'CZ'],
    ['a plant in an unlisted country', 'W0L0AHL4855123456', null],
    ['a WMI of plants in several countries', 'VF1BM0C0H12345678', null],
    ['a frame number', 'NHW20-1234567', 'JP'],
    ['the frame number of a model built in Thailand', 'K13-123456', 'TH'],
    ['the frame number of a model built in two countries', 'J10-123456', null],
  ])('handles %s', (_, text, expected) => {
    expect(getBuildCountry(parseIdentifier(text))).toBe(expected)
  })
})
