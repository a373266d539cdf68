const UNITS = ['', 'ერთი', 'ორი', 'სამი', 'ოთხი', 'ხუთი', 'ექვსი', 'შვიდი', 'რვა', 'ცხრა']
const TEENS = [
  'ათი',
  'თერთმეტი',
  'თორმეტი',
  'ცამეტი',
  'თოთხმეტი',
  'თხუთმეტი',
  'თექვსმეტი',
  'ჩვიდმეტი',
  'თვრამეტი',
  'ცხრამეტი',
]
/** Georgian counts by twenties: 53 is "two twenties and thirteen". */
const TWENTY_STEMS = ['', 'ოც', 'ორმოც', 'სამოც', 'ოთხმოც']

/** Only the last element of a compound number takes the ordinal's affixes. `value` is from 1 to 99. */
export const spellOrdinal = (value: number): string => {
  if (value === 1) {
    return 'პირველი'
  }
  const twentyStem = TWENTY_STEMS[Math.floor(value / 20)]
  const remainderStem = [...UNITS, ...TEENS][value % 20].slice(0, -1)
  if (!remainderStem) {
    return `მე${twentyStem}ე`
  }
  return `${twentyStem && `${twentyStem}და`}მე${remainderStem}ე`
}
