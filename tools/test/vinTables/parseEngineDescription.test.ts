import { parseEngineDescription } from '../../vinTables/parseEngineDescription'

describe('parseEngineDescription', () => {
  it.each([
    ['R18A1', 1800, false],
    ['LDA3', 1339, true],
    ['2ZR-FXE+3JM', undefined, true],
    ['4V ATK HEV', undefined, true],
    ['48V Mild Hybrid', undefined, false],
    ['Non-Hybrid', undefined, false],
    ['B5254T', undefined, false],
    ['LEA', undefined, false],
  ])('reads "%s"', (description, engineCc, isHybrid) => {
    expect(parseEngineDescription(description)).toEqual({ engineCc, isHybrid })
  })
})
