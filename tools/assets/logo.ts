// The logo is the lari sign (₾) around the front of a car. Coordinates are on a canvas of 1024 × 1024.
import { LIGHT_COLORS } from '../../mobile/config/theme.config'

const CAR_CABIN =
  'M236 512L292 386Q316 332 374 332H650Q708 332 732 386L788 512Z' +
  'M304 500H720L682 413Q671 388 644 388H380Q353 388 342 413Z'

const CAR_MIRRORS =
  'M220 486L212 456Q208 442 194 442H166Q144 442 144 463Q144 486 172 488Z' +
  'M804 486L812 456Q816 442 830 442H858Q880 442 880 463Q880 486 852 488Z'

const CAR_BODY =
  'M262 500H762Q860 530 864 622V780Q864 812 832 812H756Q724 812 724 780V756' +
  'H300V780Q300 812 268 812H192Q160 812 160 780V622Q164 530 262 500Z'

const CAR_LIGHTS_AND_GRILLE =
  'M212 586Q212 568 231 571L334 590Q353 593 360 611L372 642H244Q212 642 212 610Z' +
  'M812 586Q812 568 793 571L690 590Q671 593 664 611L652 642H780Q812 642 812 610Z' +
  'M416 662H608Q626 662 620 680Q612 708 586 708H438Q412 708 404 680Q398 662 416 662Z'

const scaleFromCenter = (content: string, scale: number): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`

export const CAR_SYMBOL = `
  <g fill="white" fill-rule="evenodd" transform="translate(0 -60)">
    <path d="${CAR_CABIN}"/>
    <path d="${CAR_MIRRORS}${CAR_BODY}${CAR_LIGHTS_AND_GRILLE}"/>
  </g>`

export const LOGO = `
  <g fill="none" stroke="white" stroke-linecap="round">
    <path d="M806 550.4A296 296 0 1 0 512 812M236 812H788" stroke-width="72"/>
    <path d="M466 154V292M558 154V292" stroke-width="54"/>
  </g>
  <g transform="translate(0 6)">${scaleFromCenter(CAR_SYMBOL, 0.55)}</g>`

export const ICON_BACKGROUND = `
  <linearGradient id="background" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop offset="0" stop-color="#FF9040"/>
    <stop offset="0.4" stop-color="${LIGHT_COLORS.brand}"/>
    <stop offset="1" stop-color="${LIGHT_COLORS.primary}"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`

export const composeSvg = (symbol: string, scale: number, background = ''): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${background}${scaleFromCenter(symbol, scale)}</svg>`
