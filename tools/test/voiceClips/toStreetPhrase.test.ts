import { spellOrdinal } from '../../voiceClips/spellOrdinal'
import { toStreetPhrase } from '../../voiceClips/toStreetPhrase'

describe('spellOrdinal', () => {
  it.each([
    [1, 'პირველი'],
    [2, 'მეორე'],
    [8, 'მერვე'],
    [13, 'მეცამეტე'],
    [20, 'მეოცე'],
    [21, 'ოცდამეერთე'],
    [50, 'ორმოცდამეათე'],
  ])('spells %i as %s', (value, expected) => {
    expect(spellOrdinal(value)).toBe(expected)
  })
})

describe('toStreetPhrase', () => {
  it.each([
    ['მერაბ კოსტავას ქუჩა', 'მერაბ კოსტავას ქუჩაზე'],
    ['პეკინის გამზ.', 'პეკინის გამზირზე'],
    ['ი.ჭავჭავაძის ქ.', 'ჭავჭავაძის ქუჩაზე'],
    ['ქ. წამებულის გამზირი', 'წამებულის გამზირზე'],
    ['ერეკლე II-ის მოედანი', 'ერეკლე მეორის მოედანზე'],
    ['რუსთაველის მე-3 შესახვევი', 'რუსთაველის მესამე შესახვევზე'],
    ['გორგასლის XIV ჩიხი', 'გორგასლის მეთოთხმეტე ჩიხზე'],
    ['სადგურის ქუჩა (ძველი)', 'სადგურის ქუჩაზე'],
    ['თბილისი-რუსთავი', 'თბილისი-რუსთავი'],
  ])('reads %s as %s', (streetName, expected) => {
    expect(toStreetPhrase(streetName)).toBe(expected)
  })

  it.each(['Main Street', 'Hilton-ის ქუჩა', 'улица Мира', '12', ''])('has no phrase for "%s"', (streetName) => {
    expect(toStreetPhrase(streetName)).toBeNull()
  })
})
