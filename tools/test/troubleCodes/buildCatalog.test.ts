import { readFileSync } from 'node:fs'
import path from 'node:path'
import { buildCatalog } from '../../troubleCodes/buildCatalog'
import { readSource } from '../../troubleCodes/readSource'
import { ROOT_DIRECTORY } from '../../utils/paths'

const source = readSource()
const bundledFile = readFileSync(path.join(ROOT_DIRECTORY, 'mobile/assets/troubleCodes/catalog.json'))

describe('the bundled catalogue', () => {
  it('is up to date; if not, run `npm run codes:build`', () => {
    expect(bundledFile.toString().trim() === JSON.stringify(buildCatalog(source))).toBe(true)
  })

  it('is under 3 MB', () => {
    expect(bundledFile.length).toBeLessThan(3_000_000)
  })
})

describe('the source tables', () => {
  it('have no exception that applies to no code', () => {
    const unusedExceptions = source.exceptions.filter(
      ({ component, failure }) => !source.codes.some((row) => row.component === component && row.failure === failure),
    )

    expect(unusedExceptions).toEqual([])
  })

  it('have no common code that is missing from codes.tsv', () => {
    const codes = new Set(source.codes.map(({ code }) => code))

    expect(source.commonCodes.flatMap((row) => row.codes.split(' ')).filter((code) => !codes.has(code))).toEqual([])
  })
})

describe('buildCatalog', () => {
  it('rejects a component that is not in the glossary', () => {
    const codes = [{ ...source.codes[0], component: 'Flux capacitor' }]

    expect(() => buildCatalog({ ...source, codes })).toThrow('components.tsv has no row for "Flux capacitor"')
  })

  it('rejects a repeated glossary entry', () => {
    const causes = [...source.causes, source.causes[0]]

    expect(() => buildCatalog({ ...source, causes })).toThrow('causes.tsv has more than one row for "sensor"')
  })

  it('rejects an unknown urgency', () => {
    const families = source.families.map((family) => ({ ...family, urgency: 'severe' }))

    expect(() => buildCatalog({ ...source, families })).toThrow('Unknown value "severe"')
  })
})
