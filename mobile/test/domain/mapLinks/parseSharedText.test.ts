import fc from 'fast-check'
import { getDistanceM } from '@/domain/geo/distance'
import { parseSharedText } from '@/domain/mapLinks/parseSharedText'

const GORI = { lat: 41.9861, lon: 44.1086 }
const BASE_62 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'

const getErrorM = (text, expected = GORI) => {
  const link = parseSharedText(text)
  return link.kind === 'point' ? getDistanceM(link.coordinate, expected) : link
}

/** `fractions` are the positions on the two axes from 0 to 1, in the order of their bits. */
const interleaveBits = (fractions, alphabet, length) => {
  const [first, second] = fractions.map((fraction) =>
    Math.floor(fraction * 2 ** 30)
      .toString(2)
      .padStart(30, '0'),
  )
  const bits = Array.from(first, (bit, index) => bit + second[index]).join('')
  const groups = bits.match(new RegExp(`.{${Math.log2(alphabet.length)}}`, 'g')).slice(0, length)
  return groups.map((group) => alphabet[parseInt(group, 2)]).join('')
}

describe('parseSharedText with a position', () => {
  it.each([
    'https://www.google.com/maps/place/Fort/@41.9,44.2,12z/data=!4m6!3m5!1s0x1:0x2!8m2!3d41.9861!4d44.1086',
    'https://www.google.ge/maps/place/Fort/data=!4m9!1m4!8m2!3d41.5!4d44.5!3m3!8m2!3d41.9861!4d44.1086',
    "https://www.google.com/maps/place/41%C2%B059'10.0%22N+44%C2%B006'31.0%22E/@41.9,44.2,12z",
    'https://www.google.com/maps/search/41.9861,+44.1086?entry=tts',
    'maps.google.com/maps?q=Fort@41.9861,44.1086',
    'https://maps.google.com/?q=41.9861, 44.1086',
    'https://maps.google.com/maps?ll=41.9861,44.1086&z=12',
    'https://maps.google.com/maps?ll=41.5,44.5&amp;q=41.9861,44.1086',
    'https://maps.google.com/maps?saddr=41.7,44.8&daddr=41.8,44.7+to:41.9861,44.1086',
    'https://www.google.com/maps/dir/Tbilisi/41.9861,44.1086/data=!4m8!4m7!1m5!1m1!1s0x1:0x1!2m2!1d44.8!2d41.7!1m0',
    'https://consent.google.com/m?continue=https://www.google.com/maps/search/41.9861,%2B44.1086%3Fentry%3Dtts&gl=GE',
    'https://l.messenger.com/l.php?u=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D41.9861%2C44.1086&h=abc',
    'https://www.google.com/maps/embed?pb=!1m14!1m12!1m3!1d2900.5!2d44.1086!3d41.9861!2m3!1f0',
    'comgooglemaps://?daddr=41.9861,44.1086',
    'google.navigation:q=41.9861,44.1086&mode=d',
    'https://maps.apple.com/?saddr=41.7,44.8&daddr=41.9861,44.1086&ll=41.5,44.5',
    'https://maps.apple.com/directions?source=41.7,44.8&destination=41.9861%2C44.1086',
    'https://maps.apple.com/place?auid=12&coordinate=41.9861,44.1086',
    'https://www.waze.com/live-map/directions?from=ll.41.7%2C44.8&to=ll.41.9861%2C44.1086',
    'https://www.waze.com/ka/live-map/directions?latlng=41.9861%2C44.1086',
    'waze://?ll=41.9861,44.1086&navigate=yes',
    'https://yandex.com/maps/?ll=44.5,41.5&pt=44.1086,41.9861,pm2rdm',
    'https://yandex.ru/maps/org/fort/123/?ll=44.5,41.5&poi%5Bpoint%5D=44.1086%2C41.9861',
    'https://yandex.com.ge/maps/?ll=44.5,41.5&rtext=~41.9861,44.1086',
    'https://yandex.ru/navi/?whatshere[point]=44.1086,41.9861',
    'https://yandex.ru/maps/1/gori/search/41.9861%2C44.1086/?ll=44.5,41.5',
    'yandexnavi://show_point_on_map?lat=41.9861&lon=44.1086&zoom=12',
    'https://2gis.ge/gori/firm/70000001000000002/44.1086%2C41.9861?m=44.5%2C41.5%2F12',
    'https://2gis.ge/gori/directions/points/%7C44.1086%2C41.9861%3B70000001000000002',
    'https://2gis.ge/gori/search/41.9861%2C%2044.1086',
    'https://2gis.ge/gori/search/41.9861%2C44.1086/geo/44.1086%2C41.9861',
    'dgis://2gis.ru/routeSearch/rsType/car/from/44.8,41.7/to/44.1086,41.9861',
    'https://www.openstreetmap.org/directions?route=41.7%2C44.8%3B41.9861%2C44.1086#map=9/41.8/44.4',
    'https://www.openstreetmap.org/way/12#map=18/41.9861/44.1086&layers=N',
    'om://map?v=1&ll=41.9861,44.1086&n=Fort',
    'https://osmand.net/map/?start=41.7,44.8&finish=41.9861,44.1086&profile=car#9/41.8/44.4',
    'geo:41.9861,44.1086,600;u=35',
    'GEO://41.9861,44.1086',
    'https://plus.codes/8HH6X4P5+CC',
    '8hh6x4p5+cc',
    '41,9861 44,1086',
    '41.9861° N, 44.1086° E',
    '44.1086E 41.9861N',
    "N41°59.166' E044°06.516'",
    '41°59′10″ с. ш. 44°06′31″ в. д.',
    '41° 59\' 10", 44° 6\' 31"',
    '41 59 10 N 44 6 31 E',
    'Latitude: 41.9861\nLongitude: 44.1086',
    'Широта: 41.9861 Долгота: 44.1086',
    'გრძედი 44.1086, განედი 41.9861',
    '41°59′10″ ჩ. გ. 44°06′31″ ა. გ.',
    '41,9861° С, 44,1086° В',
    'Meet me at 41.9861, 44.1086.',
    'Here (https://maps.google.com/?q=41.9861,44.1086).',
    'https://maps.app.goo.gl/abc\n41.9861, 44.1086',
  ])('reads %s', (text) => {
    expect(getErrorM(text)).toBeLessThan(15)
  })

  it('reads southern and western coordinates', () => {
    expect(parseSharedText('-33.4489, -70.6693').coordinate).toEqual({ lat: -33.4489, lon: -70.6693 })
  })

  it('decodes the short code of any point', () => {
    const points = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lon: fc.double({ min: -179, max: 179, noNaN: true }),
    })
    fc.assert(
      fc.property(points, (point) => {
        const [latFraction, lonFraction] = [(point.lat + 90) / 180, (point.lon + 180) / 360]
        const urls = [
          `https://osm.org/go/${interleaveBits([lonFraction, latFraction], `${BASE_62}_~`, 9)}--`,
          `ge0://w${interleaveBits([latFraction, lonFraction], `${BASE_62}-_`, 9)}/Fort`,
          `https://waze.com/ul/h${interleaveBits([lonFraction, latFraction], '0123456789bcdefghjkmnpqrstuvwxyz', 9)}`,
        ]
        urls.forEach((url) => expect(getErrorM(url, point)).toBeLessThan(5))
      }),
    )
  })

  it.each([
    'geo:0,0?q=41.9861,44.1086(Gori Fort)',
    'geo:41.9861,44.1086?q=Gori Fort',
    'https://www.google.com/maps/place/Gori+Fort/@41.9861,44.1086,17z',
    'Gori Fort: https://yandex.com/maps/?pt=44.1086,41.9861',
  ])('takes the label from %s', (text) => {
    expect(parseSharedText(text).label).toBe('Gori Fort')
  })
})

describe('parseSharedText without a position', () => {
  it.each([
    'https://www.google.com/maps/search/Gori+Fort/@41.7,44.8,12z',
    'https://maps.google.com/?q=Gori+Fort&ftid=0x1:0x2',
    'https://www.google.com/maps/dir/Tbilisi/Gori+Fort/@41.8,44.4,9z/data=!4m8!4m7!1m5!1m1!1s0x1:0x1!2m2!1d44.8!2d41.7!1m0',
    'https://maps.apple.com/search?query=Gori%20Fort&center=41.7,44.8',
    'https://2gis.ge/gori/search/Gori%20Fort',
    'https://yandex.com.ge/maps/1/gori/search/Gori%20Fort/?ll=44.8,41.7',
    'https://www.openstreetmap.org/search?query=Gori+Fort#map=9/41.7/44.8',
    'geo:0,0?q=Gori Fort',
  ])('searches for the name in %s', (text) => {
    expect(parseSharedText(text)).toEqual({ kind: 'query', query: 'Gori Fort' })
  })

  it.each([
    'https://goo.gl/maps/abc',
    'https://g.co/kgs/abc',
    'https://maps.google.com/?ftid=0x1:0x2',
    'https://www.google.com/maps/place/?q=place_id:abc',
    'https://maps.apple.com/place?place-id=I123',
    'https://www.waze.com/live-map/directions?to=place.w.1.2.3',
    'https://www.waze.com/ul?a=share_drive&sd=abc',
    'https://yandex.com.ge/maps/org/123456/',
    'https://2gis.ge/tbilisi/firm/70000001000000002',
    'https://www.openstreetmap.org/relation/12',
  ])('needs the network for %s', (url) => {
    expect(parseSharedText(url)).toEqual({ kind: 'opaque', url, fallbackQuery: null })
  })

  it.each([
    'https://maps.app.goo.gl.example.com/abc',
    'https://maps.app.goo.gl@example.com/abc',
    'https://example.com/?q=41.9861,44.1086',
    'https://goo.gl/abc',
    'geo:95,44',
    'geo:0,0',
    'Total 12.50, 13.20 with tax',
    '599 12 34 56',
    'S1 E60',
  ])('sends %s to search as it is', (text) => {
    expect(parseSharedText(text)).toEqual({ kind: 'query', query: text })
  })

  it.each(['4.5/5.0', '10.00 22.00'])('does not take %s beside a short link for a position', (line) => {
    expect(parseSharedText(`Cafe\n${line}\nhttps://maps.app.goo.gl/abc`).kind).toBe('opaque')
  })

  it('gives a valid link for any text after a known prefix', () => {
    const prefixes = fc.constantFrom(
      '',
      'geo:',
      'https://www.google.com/maps/dir/',
      'ge0://',
      'https://2gis.ge/points/',
    )
    fc.assert(
      fc.property(prefixes, fc.stringMatching(/^[\d%.,/?=&!@+ qN°-]{0,40}$/), (prefix, text) => {
        const link = parseSharedText(prefix + text)

        expect(Math.abs(link.coordinate?.lat ?? 0)).toBeLessThanOrEqual(90)
      }),
    )
  })
})
