import type { LocalizedName } from '../../mobile/domain/mapPack/LocalizedName'
import { cyrillizeName, romanizeName } from '../../mobile/domain/text/transliterate'

const STREET_TYPES: Record<string, { en: string; ru: string }> = {
  ქუჩა: { en: 'Street', ru: 'улица' },
  გამზირი: { en: 'Avenue', ru: 'проспект' },
  მოედანი: { en: 'Square', ru: 'площадь' },
  შესახვევი: { en: 'Lane', ru: 'переулок' },
  ჩიხი: { en: 'Dead End', ru: 'тупик' },
  ხეივანი: { en: 'Alley', ru: 'аллея' },
  გზატკეცილი: { en: 'Highway', ru: 'шоссе' },
  სანაპირო: { en: 'Embankment', ru: 'набережная' },
  ხიდი: { en: 'Bridge', ru: 'мост' },
  კვარტალი: { en: 'Quarter', ru: 'квартал' },
  მიკრორაიონი: { en: 'Microdistrict', ru: 'микрорайон' },
  რაიონი: { en: 'District', ru: 'район' },
  მუნიციპალიტეტი: { en: 'Municipality', ru: 'муниципалитет' },
}

/** An optional eponym, an optional ordinal (`III`, `მე-3` or `1-ლი`) and the street type. */
const STREET_NAME = new RegExp(
  `^(?:(.+?) )??(?:(?:მე-)?([IVX]+|\\d+)(?:-ე?ლი|-ე)? )?(${Object.keys(STREET_TYPES).join('|')})$`,
)

/** `ჭავჭავაძის` gives `ჭავჭავაძე`, and `რუსთაველის` gives `რუსთაველი`. */
const removeGenitive = (eponym: string): string =>
  eponym
    .replace(/(ძ|მეფ|ვაკ|დიდუბ|ციხ)ის$/, '$1ე')
    .replace(/(ებ|ხოვ|ერეთ|ყვარ)ლის$/, '$1ელი')
    .replace(/(გორგას|^ის)([ლნ])ის$/, '$1ა$2ი')
    .replace(/(ი|ობ|უფლებ|ჯვებ|წმინდ)ის$/, '$1ა')
    .replace(/([აეიოუ])ს$/, '$1')

const translateStreetName = (name: string): { en: string; ru: string } | null => {
  const match = STREET_NAME.exec(name.replace(/მიკრო[ -]/, 'მიკრო'))
  if (!match) {
    return null
  }
  const [, eponym = '', ordinal, type] = match
  const nominative = removeGenitive(eponym)
  const joinWords = (...words: (string | undefined)[]): string => words.filter(Boolean).join(' ')
  return {
    en: joinWords(romanizeName(nominative), STREET_TYPES[type].en, ordinal),
    ru: joinWords(STREET_TYPES[type].ru, cyrillizeName(nominative), ordinal),
  }
}

/**
 * Returns the name that the app displays in each language, or null for an unnamed element. A missing translation is
 * transliterated. Labels, instructions and search all use it, so that search finds every displayed spelling.
 */
export const localizeName = (tags: Record<string, string | undefined>): LocalizedName | null => {
  const ka = tags['name:ka'] ?? tags.name ?? tags['name:en'] ?? tags['name:ru']
  if (!ka) {
    return null
  }
  const street = translateStreetName(ka)
  // A business keeps its Latin brand name in Russian.
  const isBusiness = Boolean(tags.brand ?? tags.amenity ?? tags.shop ?? tags.tourism ?? tags.office)
  return {
    ka,
    en: tags['name:en'] ?? street?.en ?? romanizeName(ka),
    ru: tags['name:ru'] ?? street?.ru ?? (isBusiness ? tags['name:en'] : undefined) ?? cyrillizeName(ka),
  }
}
