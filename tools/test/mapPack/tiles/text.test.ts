import { toDrawableText } from '../../../mapPack/tiles/labelText'
import { renderDistanceField } from '../../../mapPack/tiles/renderDistanceField'

describe('toDrawableText', () => {
  it.each([
    ['keeps the three scripts', 'თბილისი Türkiye Сухум №5', 'თბილისი Türkiye Сухум №5'],
    ['lowers Georgian capitals', 'ᲒᲝᲠᲘ', 'გორი'],
    ['removes scripts without glyphs', 'Cafe 北京 🍕', 'Cafe'],
  ])('%s', (_, text, expected) => {
    expect(toDrawableText(text)).toBe(expected)
  })
})

describe('renderDistanceField', () => {
  it('crosses level 191 at the outline, by 32 levels a pixel', () => {
    const square = [
      { type: 'M', x: 0, y: 0 },
      { type: 'L', x: 8, y: 0 },
      { type: 'L', x: 8, y: 8 },
      { type: 'L', x: 0, y: 8 },
    ]
    const middleRowOffset = 7 * 14

    const { levels } = renderDistanceField(square)

    expect([...levels.subarray(middleRowOffset, middleRowOffset + 5)]).toEqual([111, 143, 175, 207, 239])
  })

  it('returns null for a space', () => {
    expect(renderDistanceField([])).toBeNull()
  })
})
