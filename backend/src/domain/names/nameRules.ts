/** Maps a make, in lower case and without separators, to the key that it shares with its other names. */
export const MAKE_ALIASES = new Map([
  ['alfa', 'alfaromeo'],
  ['avtovaz', 'lada'],
  ['benz', 'mercedesbenz'],
  ['chevy', 'chevrolet'],
  ['ladavaz', 'lada'],
  ['mb', 'mercedesbenz'],
  ['mercedes', 'mercedesbenz'],
  ['mercedesamg', 'mercedesbenz'],
  ['ram', 'dodge'],
  ['scion', 'toyota'],
  ['vauxhall', 'opel'],
  ['vaz', 'lada'],
  ['vazlada', 'lada'],
  ['vw', 'volkswagen'],
])

const SUFFIXES = [
  '4 ?matic|4 ?motion|4 wd|2 wd|4 x [24]|awd|fwd|rwd|quattro|[sx] ?drive',
  'hybrid|plug ?in|phev|hev|ev|electric|energi|diesel|turbo|ecoboost|tdi|tsi|tfsi|cdi|crdi|dci|v [68]',
  'sedan|saloon|hatchback|coupe|cabrio|cabriolet|convertible|wagon|estate|van',
  'touring|tourer|avant|variant|sportback|sportwagen',
  'base|classic|limited|unlimited|platinum|premium|sport|titanium|ex|gls|le|ls|lt|ltz|lx|se|sel|sl|sv|xle|xlt|xse',
]

/** Matches from the first drivetrain, engine, body or trim word to the end. It never matches the first word. */
export const SUFFIX_PATTERN = new RegExp(` (?:${SUFFIXES.join('|')})(?: .*)?$`)

/** `family` may refer to the pattern's first group as `$1`. */
type FamilyRule = [pattern: RegExp, family: string]

/**
 * Rules by make key; the first match wins. A pattern sees the model as lower-case runs of letters or digits joined
 * by spaces, so "E350 4MATIC" is "e 350 4 matic". Japanese-market names (Fit, Vitz, Aqua) stay apart from their
 * export twins, because right-hand drive cars sell at other prices.
 */
export const FAMILY_RULES = new Map(
  Object.entries<FamilyRule[]>({
    audi: [
      [/\ballroad\b/, 'allroad'],
      [/^((?:a|q|s|sq|rs) \d)\b/, '$1'],
    ],
    bmw: [
      [/^(?:m )?([1-8])(?:1[2-9]|[2-6]\d)\b/, '$1 series'],
      [/^(?:series |active ?hybrid )?([1-8])(?:$| series| er)/, '$1 series'],
      [/^([xzim] \d)\b/, '$1'],
    ],
    buick: [[/^la ?cross?e\b/, 'lacrosse']],
    chevrolet: [[/^(?:silverado|1500)\b/, 'silverado']],
    chrysler: [
      [/^town (?:and )?country\b/, 'town and country'],
      [/^300(?: [cs])?$/, '300'],
    ],
    dodge: [
      [/^grand caravan\b/, 'caravan'],
      [/^[123]500\b/, 'ram'],
    ],
    fiat: [[/^500 (?:c|abarth)\b/, '500']],
    ford: [[/^(eco sport|bronco sport|f \d{3})\b/, '$1']],
    honda: [
      [/^step ?(?:wagon|wgn)\b/, 'step wagon'],
      [/\b(crosstour|shuttle)\b/, '$1'],
      [/^civic si\b/, 'civic'],
    ],
    hyundai: [
      [/^(?:avante|lantra)\b/, 'elantra'],
      [/^azera\b/, 'grandeur'],
      [/\bstarex\b/, 'h 1'],
      [/^(santa fe|tucson)\b/, '$1'],
    ],
    infiniti: [[/^(ex|fx|g|jx|m) \d\d\b/, '$1']],
    jaguar: [[/^xj[lr]?\b/, 'xj']],
    jeep: [[/^(grand cherokee|wrangler)\b/, '$1']],
    kia: [
      [/^(?:k 5|magentis)\b/, 'optima'],
      [/^(?:k 3|forte)\b/, 'cerato'],
      [/^morning\b/, 'picanto'],
      [/^sedona\b/, 'carnival'],
      [/^soul\b/, 'soul'],
    ],
    lada: [
      [/^(?:2121\d*|niva|4 x 4)\b/, 'niva'],
      [/^(21\d\d)/, '$1'],
    ],
    landrover: [
      [/^(?:range rover )?(evoque|sport|velar)\b/, 'range rover $1'],
      [/^(range rover|discovery sport|discovery|defender|freelander)\b/, '$1'],
      [/^lr 2\b/, 'freelander'],
      [/^lr [34]\b/, 'discovery'],
    ],
    lexus: [[/^([a-z]{2}) \d{3}\b/, '$1']],
    mazda: [[/\bmiata\b/, 'mx 5']],
    mercedesbenz: [
      [/^(?:amg )?gt\b/, 'amg gt'],
      [/^(?:amg )?ml?\b/, 'm class'],
      [
        /^(?:amg )?([abcegrsv]|cl[aceks]?|gl[abceks]?|sl[cks]?|eq[a-z])(?:$| \d{2,3}\b| class| klasse| coupe)/,
        '$1 class',
      ],
      [/^(190|citan|metris|sprinter|viano|vito)\b/, '$1'],
    ],
    mini: [
      [/\b(clubman|countryman|paceman)\b/, '$1'],
      [/^(?:cooper|hardtop|hatch)\b/, 'cooper'],
    ],
    mitsubishi: [[/^((?:montero|outlander|pajero) sport|space wagon)\b/, '$1']],
    nissan: [
      [/^(rogue sport)\b/, '$1'],
      [/^(rogue|tiida|versa)\b/, '$1'],
    ],
    opel: [[/^(astra|combo|corsa|meriva|omega|vectra|zafira)\b/, '$1']],
    porsche: [[/\b(911|boxster|cayenne|cayman|macan|panamera|taycan)\b/, '$1']],
    smart: [[/^city coupe\b/, 'fortwo']],
    subaru: [
      [/\b(?:xv|crosstrek)\b/, 'crosstrek'],
      [/\b(outback|tribeca)\b/, '$1'],
      [/^(forester|legacy)\b/, '$1'],
    ],
    suzuki: [[/^wagon r\b/, 'wagon r']],
    toyota: [
      [/\b(matrix|prado)\b/, '$1'],
      [/^(land cruiser|rav 4)\b/, '$1'],
      [/^prius (?:alpha|plus)\b/, 'prius v'],
      [/^(?:gt|gr) 86\b/, '86'],
    ],
    volkswagen: [
      [/^passat cc\b/, 'cc'],
      [/^gti\b/, 'golf'],
      [/^(golf|jetta|passat|polo|tiguan|touareg|caddy)\b/, '$1'],
      [/\bbeetle\b/, 'beetle'],
      [/^(?:transporter|t [2-6])\b/, 'transporter'],
    ],
  }),
)
