/** The windscreen card as SVG, which both the screen and the printed page show. */
import { encode } from 'uqr'
import { FONTS, LIGHT_COLORS } from '@/config/theme.config'

export const CARD_WIDTH = 300
export const CARD_HEIGHT = 410

const HEADER_HEIGHT = 98
const CODE_SIZE = 216
/** Leaves a quiet zone of at least four modules above the code. */
const CODE_TOP = 124
const PRINTED_WIDTH_MM = 105

/** The card is in all three languages, whichever one the app is in. */
const HEADINGS = ['შეატყობინეთ მფლობელს', 'Contact the owner', 'Связаться с владельцем']
const INSTRUCTION = 'დაასკანერეთ · Scan · Сканируйте'

const APP_FONT = `font-family="${FONTS.semiBold}"`
/** The system's print engine cannot use the app's fonts. */
const SYSTEM_FONT = 'font-family="-apple-system, Roboto, Arial, sans-serif" font-weight="600"'

/** Error correction level Q recovers a quarter of the code, which glare on the glass can hide. */
const renderCode = (url: string): string => {
  const { data, size } = encode(url, { ecc: 'Q', border: 0 })
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('')
  const transform = `translate(${(CARD_WIDTH - CODE_SIZE) / 2} ${CODE_TOP}) scale(${CODE_SIZE / size})`
  return `<path d="${path}" transform="${transform}" fill="${LIGHT_COLORS.text}"/>`
}

const renderText = (text: string, y: number, fontSize: number, color: string): string =>
  `<text x="${CARD_WIDTH / 2}" y="${y}" text-anchor="middle" font-size="${fontSize}" fill="${color}">${text}</text>`

export const renderCardSvg = (url: string, fontAttributes = APP_FONT): string => {
  const { primary, onPrimary, surface, text } = LIGHT_COLORS
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CARD_WIDTH} ${CARD_HEIGHT}"><g ${fontAttributes}>`,
    `<rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" rx="20" fill="${primary}"/>`,
    `<rect x="6" y="${HEADER_HEIGHT}" width="${CARD_WIDTH - 12}" height="288" rx="14" fill="${surface}"/>`,
    ...HEADINGS.map((heading, index) => renderText(heading, 31 + index * 25, 17, onPrimary)),
    renderCode(url),
    renderText(INSTRUCTION, 372, 13, text),
    renderText('Car Value Navigator', 402, 11, onPrimary),
    '</g></svg>',
  ].join('')
}

/** A page with the card inside a dashed cutting line. */
export const renderCardPage = (url: string): string => `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Car Value Navigator</title>
    <style>
      @page { size: A4; margin: 0 }
      body { margin: 0; padding-top: 25mm }
      div { width: ${PRINTED_WIDTH_MM}mm; margin: auto; padding: 4mm; border: 0.3mm dashed ${LIGHT_COLORS.textSecondary} }
      svg { display: block }
    </style>
  </head>
  <body><div>${renderCardSvg(url, SYSTEM_FONT)}</div></body>
</html>`
