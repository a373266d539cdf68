import { parseConfig } from '@/config/env.config'

const REQUIRED = { DATABASE_URL: 'postgres://localhost/example', PUBLIC_BASE_URL: 'https://api.example.com/' }

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED))('requires %s', (name) => {
    expect(() => parseConfig({})).toThrow(`${name}: required`)
  })

  it('drops the trailing slash of PUBLIC_BASE_URL', () => {
    expect(parseConfig(REQUIRED).PUBLIC_BASE_URL).toBe('https://api.example.com')
  })

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...REQUIRED, PORT: '' }).PORT).toBe(4002)
  })

  it('accepts a decimal comma in the USD rate', () => {
    expect(parseConfig({ ...REQUIRED, LISTINGS_USD_RATE: '2,7' }).LISTINGS_USD_RATE).toBe(2.7)
  })

  it.each([
    ['PORT', 'http'],
    ['PUBLIC_BASE_URL', 'api.example.com'],
    ['PUBLIC_BASE_URL', 'https://example.com/api'],
    ['IP_REQUESTS_PER_MINUTE', '0'],
    ['LISTINGS_USD_RATE', '0.37'],
    ['LISTINGS_USD_RATE', '27'],
    ['LISTINGS_FEED_URL', 'listings.csv'],
    ['LISTINGS_FEED_URL', 'https://user:secret@example.com/feed.csv'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(name)
  })
})
