import { createPointLink, selectBestLink, type MapLink } from './MapLink'
import { parseCoordinateText } from './parseCoordinateText'
import { parseMapUrl } from './parseMapUrl'
import { parsePlusCodeText } from './plusCodes'

/** Longer text is cut. The longest real links, Google's directions, have about 1,000 characters. */
export const MAX_SHARED_TEXT_LENGTH = 4000

const URL_START = String.raw`[a-z][a-z\d.]*:\/\/|geo:|google\.navigation:|(?:[a-z\d-]+\.)+[a-z]{2,}\/`

/** Senders leave spaces unescaped in the search text of a `geo:` link, after a latitude, and before a label. */
const URL_PATTERN = new RegExp(
  String.raw`(?<![\w.@-])(?:geo:\S*[?&]q=.*|(?:${URL_START})\S+(?:(?<=\d,) -?\d\S*)?(?:(?<=\d) \(.*\))?)`,
  'gi',
)

/** What joined a line to a link. A minus sign before a digit stays, and the lookbehind keeps the search linear. */
const OUTER_PUNCTUATION = /^[\s.,:–—-]+(?!\d)|(?<![\s,:(–—-])[\s,:(–—-]+$/g

/** Beside a link, a line such as `4.5/5.0` or `10.00 22.00` is a rating or opening hours, and not a position. */
const SHORT_NUMBER_PAIR = /^\(?\d+\.\d\d?[ ,;/]+\d+\.\d\d?\)?$/

/** Removes the punctuation of the surrounding sentence. */
const trimUrl = (url: string): string => url.replace(url.includes('(') ? /[.,;!?»">]+$/ : /[.,;!?»">)\]]+$/, '')

// `google.navigation:q=…` has its parameters directly after the scheme.
const parseUrl = (url: string): MapLink | null =>
  parseMapUrl(trimUrl(url).replace(/^(google\.navigation:)[/?]*/i, '$1?'))

const parsePlainLine = (line: string): MapLink | null =>
  createPointLink(parseCoordinateText(line)) ?? parsePlusCodeText(line)

/** Reads what another app shared, or what the user pasted. Text without a location becomes a query. */
export const parseSharedText = (sharedText: string): MapLink => {
  const text = sharedText
    .slice(0, MAX_SHARED_TEXT_LENGTH)
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim()
  const urls = text.match(URL_PATTERN) ?? []
  const plainLines = text
    .replace(URL_PATTERN, '\n')
    .split('\n')
    .map((line) => line.replace(OUTER_PUNCTUATION, '').trim())
    .filter((line) => line && !(urls.length > 0 && SHORT_NUMBER_PAIR.test(line)))
  const name = plainLines.find((line) => !parsePlainLine(line)) ?? null
  const link = selectBestLink(...urls.map(parseUrl), ...plainLines.map(parsePlainLine))

  switch (link?.kind) {
    case 'point':
      return { ...link, label: link.label ?? name }
    case 'opaque':
      return { ...link, fallbackQuery: name ?? link.fallbackQuery }
    default:
      // A latitude and a longitude can stand on two lines.
      return link ?? createPointLink(parseCoordinateText(plainLines.join(' '))) ?? { kind: 'query', query: text }
  }
}
