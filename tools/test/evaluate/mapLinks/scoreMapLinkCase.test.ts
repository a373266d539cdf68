import { scoreMapLinkCase } from '../../../evaluate/mapLinks/scoreMapLinkCase'

describe('scoreMapLinkCase', () => {
  it.each([
    ['geo:41.9001,44.1', 'match'],
    ['geo:41.9002,44.1', 'mismatch'],
    ['https://example.com/41.9/44.1', 'unanswered'],
  ])('scores %s as %s', async (input, expectedOutcome) => {
    const { outcome } = await scoreMapLinkCase({ id: 'point', input, expected: { lat: 41.9, lon: 44.1 } })

    expect(outcome).toBe(expectedOutcome)
  })

  it('compares the fallback query of a short link', async () => {
    const input = 'Fort\nhttps://maps.app.goo.gl/abc'

    const result = await scoreMapLinkCase({
      id: 'short',
      input,
      expected: { needsNetwork: true },
      fallbackQuery: 'Gate',
    })

    expect(result.outcome).toBe('mismatch')
  })
})
