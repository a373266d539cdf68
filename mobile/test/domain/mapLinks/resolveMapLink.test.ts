import { parseSharedText } from '@/domain/mapLinks/parseSharedText'
import { resolveMapLink } from '@/domain/mapLinks/resolveMapLink'

const SHORT_LINK = 'https://maps.app.goo.gl/abc'

const resolveText = async (text, redirects = {}) => {
  const readRedirect = jest.fn(async (url) => redirects[url] ?? null)
  const findLocality = async (name) => (name === 'Gori' ? { lat: 41.98, lon: 44.11 } : null)
  return { link: await resolveMapLink(parseSharedText(text), { readRedirect, findLocality }), readRedirect }
}

describe('resolveMapLink', () => {
  it('expands a short link and labels it with the shared name', async () => {
    const { link } = await resolveText(`Fort\n${SHORT_LINK}`, { [SHORT_LINK]: 'https://maps.google.com/?q=41.9,44.1' })

    expect(link).toEqual({ kind: 'point', coordinate: { lat: 41.9, lon: 44.1 }, label: 'Fort' })
  })

  it('follows a relative redirect', async () => {
    const { link } = await resolveText('https://yandex.ru/maps/-/abc', {
      'https://yandex.ru/maps/-/abc': '/maps/?ll=44.1,41.9',
    })

    expect(link.coordinate).toEqual({ lat: 41.9, lon: 44.1 })
  })

  it('searches for the name when the expanded link has no position', async () => {
    const { link } = await resolveText(SHORT_LINK, { [SHORT_LINK]: 'https://maps.google.com/?q=Fort&ftid=0x1:0x2' })

    expect(link).toEqual({ kind: 'query', query: 'Fort' })
  })

  it('does not request a redirect target on an unknown host', async () => {
    const { readRedirect } = await resolveText(SHORT_LINK, { [SHORT_LINK]: 'https://example.com/abc' })

    expect(readRedirect.mock.calls).toEqual([[SHORT_LINK]])
  })

  it('requests an HTTP link over HTTPS', async () => {
    const { readRedirect } = await resolveText('http://maps.app.goo.gl/abc')

    expect(readRedirect.mock.calls).toEqual([[SHORT_LINK]])
  })

  it('stops a redirect loop after 5 requests', async () => {
    const { readRedirect } = await resolveText(SHORT_LINK, { [SHORT_LINK]: SHORT_LINK })

    expect(readRedirect).toHaveBeenCalledTimes(5)
  })

  it.each(['X4P5+CC Gori', 'X4P5+CCX, Gori'])('completes the short plus code in %s', async (text) => {
    const { link } = await resolveText(text)

    expect(link.coordinate).toEqual({ lat: expect.closeTo(41.9861, 3), lon: expect.closeTo(44.1086, 3) })
  })

  it('searches for a short plus code whose town is unknown', async () => {
    const { link } = await resolveText('X4P5+CC Yerevan')

    expect(link).toEqual({ kind: 'query', query: 'X4P5+CC Yerevan' })
  })
})
