import { parseConfig } from '@/config/env.config'

const DATABASE_URL = 'postgres://localhost/example'

describe('parseConfig', () => {
  it('requires DATABASE_URL', () => {
    expect(() => parseConfig({})).toThrow('DATABASE_URL: required')
  })

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(4002)
  })

  it('accepts a decimal comma in the USD rate', () => {
    expect(parseConfig({ DATABASE_URL, LISTINGS_USD_RATE: '2,7' }).LISTINGS_USD_RATE).toBe(2.7)
  })

  it.each([
    ['PORT', 'http'],
    ['IP_REQUESTS_PER_MINUTE', '0'],
    ['LISTINGS_USD_RATE', '0.37'],
    ['LISTINGS_USD_RATE', '27'],
    ['LISTINGS_FEED_URL', 'listings.csv'],
    ['LISTINGS_FEED_URL', 'https://user:secret@example.com/feed.csv'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name)
  })
})
