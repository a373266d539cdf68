import fc from 'fast-check'
import { foldText, listInflections, listWordKeys, splitWords } from '@/domain/mapSearch/foldText'
import { romanizeName } from '@/domain/text/transliterate'

describe('foldText', () => {
  it.each([
    [['ქუთაისი', 'Kutaisi', 'qutaisi', 'Кутаиси', "K'ut'aisi", 'ᲥᲣᲗᲐᲘᲡᲘ']],
    [['ბორჯომი', 'Borjomi', 'Borzhomi', 'Боржоми']],
    [['მცხეთა', 'Mtskheta', 'Mtsheta', 'Мцхета']],
    [['სიღნაღი', 'Sighnaghi', 'Signagi', 'Сигнаги']],
    [['ფოთი', 'Poti', 'Foti', 'Поти']],
  ])('gives one key for %j', (spellings) => {
    expect(new Set(spellings.flatMap(foldText)).size).toBe(1)
  })

  it('gives any Georgian word the key of its romanized label', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[ა-ჰ]{1,12}$/), (word) => {
        expect(foldText(romanizeName(word))).toEqual(foldText(word))
      }),
    )
  })

  it('gives only ASCII letters and digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(foldText(text).join('')).toMatch(/^[A-Za-z\d]*$/)
      }),
    )
  })
})

describe('splitWords', () => {
  it.each(['მე-9', '9th', '9-я', '№9'])('reduces %s to its number', (text) => {
    expect(splitWords(text)).toEqual(['9'])
  })

  it('keeps the letter of a house number', () => {
    expect(splitWords('ქ. 12ა')).toEqual(['k', '12a'])
  })
})

describe('listWordKeys', () => {
  it.each([
    ['mcxeta', 'მცხეთა'],
    ['wyaltubo', 'წყალტუბო'],
    ['wiatura', 'ჭიათურა'],
  ])('reads the keyboard spelling %s as %s', (word, name) => {
    expect(listWordKeys(word)).toContain(foldText(name)[0])
  })
})

describe('listInflections', () => {
  it.each([
    ['ჭავჭავაძე', 'ჭავჭავაძის'],
    ['თბილისის', 'თბილისი'],
    ['აღმაშენებელი', 'აღმაშენებლის'],
    ['ყვარლის', 'ყვარელი'],
    ['Пушкина', 'პუშკინის'],
  ])('connects %s with %s', (typedWord, indexedWord) => {
    expect(listInflections(foldText(typedWord)[0])).toContain(foldText(indexedWord)[0])
  })
})
