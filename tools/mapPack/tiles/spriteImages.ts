import * as icons from '@mdi/js'
import { DAY_PALETTE } from '../../../mobile/domain/mapStyle/palettes'
import type { MarkerKind, PoiKind } from '../../../mobile/domain/mapStyle/tileSchema'
import { VEHICLE_ARROW } from '../../../mobile/domain/mapStyle/vehicleArrow'

/** SVG elements on a canvas that is measured in points. One image serves the day and the night style. */
export interface SpriteImage {
  width: number
  height: number
  elements: string
}

const COLORS = {
  car: '#2F7BD0',
  transport: '#5C6BC0',
  culture: '#A65BB0',
  health: '#DB5560',
  nature: '#4E9A57',
  mountain: '#8C7B66',
  commerce: '#C08A2D',
  civic: '#7B8594',
  accent: '#C2490A',
  danger: '#C0281F',
  warning: '#FFC94D',
  dark: '#33363C',
  light: '#FFFFFF',
}

const ICON_SIZE = 24

const drawIcon = (iconPath: string, center: number, size: number, color: string): string =>
  `<path d="${iconPath}" fill="${color}" transform="translate(${center - size / 2} ${center - size / 2}) scale(${size / ICON_SIZE})"/>`

const drawCircle = (center: number, radius: number, fill: string, stroke: string, strokeWidth: number): string =>
  `<circle cx="${center}" cy="${center}" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`

const createSquareImage = (size: number, ...elements: string[]): SpriteImage => ({
  width: size,
  height: size,
  elements: elements.join(''),
})

const createBadge = (iconPath: string, color: string, size = 20, iconColor = COLORS.light): SpriteImage =>
  createSquareImage(
    size,
    drawCircle(size / 2, size / 2 - 1, color, COLORS.light, size / 20),
    drawIcon(iconPath, size / 2, size * 0.6, iconColor),
  )

/** The lower half is empty, which puts the pin's tip at the image's centre. */
const createPin = (iconPath: string, color: string): SpriteImage => ({
  width: 36,
  height: 92,
  elements: `<ellipse cx="18" cy="46" rx="6" ry="2.5" opacity="0.3"/>
    <path d="M18 45C14 36 2 30 2 18a16 16 0 0 1 32 0c0 12-12 18-16 27Z" fill="${color}" stroke="${COLORS.light}" stroke-width="2" stroke-linejoin="round"/>
    ${drawIcon(iconPath, 18, 19, COLORS.light)}`,
})

const createShield = (color: string): SpriteImage => ({
  width: 28,
  height: 16,
  elements: `<rect x="0.5" y="0.5" width="27" height="15" rx="3.5" fill="${color}" stroke="${COLORS.light}"/>`,
})

const createPosition = (size: number, element: string): SpriteImage =>
  createSquareImage(
    size,
    `<g opacity="${VEHICLE_ARROW.haloOpacity}">${drawCircle(size / 2, size / 2, VEHICLE_ARROW.fill, 'none', 0)}</g>`,
    element,
  )

const POI_IMAGES: Record<`poi-${PoiKind}`, SpriteImage> = {
  'poi-airport': createBadge(icons.mdiAirplane, COLORS.transport),
  'poi-pass': createBadge(icons.mdiImageFilterHdr, COLORS.mountain, 18),
  'poi-station': createBadge(icons.mdiTrain, COLORS.transport),
  'poi-fuel': createBadge(icons.mdiGasStation, COLORS.car),
  'poi-inspection': createBadge(icons.mdiClipboardCheck, COLORS.car),
  'poi-charging': createBadge(icons.mdiEvStation, COLORS.car),
  'poi-landmark': createBadge(icons.mdiStar, COLORS.culture),
  'poi-hospital': createBadge(icons.mdiHospital, COLORS.health),
  'poi-park': createBadge(icons.mdiPineTree, COLORS.nature),
  'poi-peak': createSquareImage(12, drawIcon(icons.mdiTriangle, 6, 11, COLORS.mountain)),
  'poi-mall': createBadge(icons.mdiShopping, COLORS.commerce),
  'poi-worship': createBadge(icons.mdiCandle, COLORS.civic),
  'poi-repair': createBadge(icons.mdiWrench, COLORS.car),
  'poi-carWash': createBadge(icons.mdiCarWash, COLORS.car),
  'poi-parking': createBadge(icons.mdiParking, COLORS.car, 16),
  'poi-police': createBadge(icons.mdiPoliceBadge, COLORS.civic),
  'poi-school': createBadge(icons.mdiSchool, COLORS.civic),
  'poi-hotel': createBadge(icons.mdiBed, COLORS.culture),
  'poi-shop': createBadge(icons.mdiCart, COLORS.commerce),
  'poi-pharmacy': createBadge(icons.mdiPill, COLORS.health),
  'poi-food': createBadge(icons.mdiSilverwareForkKnife, COLORS.commerce),
}

const MARKER_IMAGES: Record<`marker-${MarkerKind}`, SpriteImage> = {
  'marker-destination': createPin(icons.mdiFlagCheckered, COLORS.accent),
  'marker-result': createPin(icons.mdiCircleMedium, COLORS.accent),
  'marker-parking': createPin(icons.mdiParking, COLORS.car),
  'marker-start': createSquareImage(20, drawCircle(10, 7, COLORS.light, COLORS.accent, 4)),
  'marker-home': createBadge(icons.mdiHome, COLORS.accent, 30),
  'marker-work': createBadge(icons.mdiBriefcase, COLORS.accent, 30),
  'marker-saved': createBadge(icons.mdiStar, COLORS.accent, 30),
  'marker-camera': createBadge(icons.mdiCctv, COLORS.danger, 28),
  'marker-crossing': createBadge(icons.mdiRailroadLight, COLORS.warning, 28, COLORS.dark),
  'marker-bump': createBadge('M2 17v-3h3c2-7 12-7 14 0h3v3Z', COLORS.warning, 28, COLORS.dark),
}

export const SPRITE_IMAGES: Record<string, SpriteImage> = {
  ...POI_IMAGES,
  ...MARKER_IMAGES,
  'shield-international': createShield('#23824C'),
  'shield-national': createShield('#3D6DB3'),
  settlement: createSquareImage(8, drawCircle(4, 2.8, COLORS.light, COLORS.dark, 1.3)),
  'one-way': createSquareImage(
    14,
    `<path d="M1 7h11M8.5 4l3.5 3-3.5 3" fill="none" stroke="#9298A3" stroke-width="1.3"/>`,
  ),
  hatch: createSquareImage(8, `<path d="M-1 1 1-1M0 8 8 0M7 9 9 7" stroke="${DAY_PALETTE.occupied}" opacity="0.3"/>`),
  'position-dot': createPosition(
    40,
    drawCircle(20, 8, VEHICLE_ARROW.fill, VEHICLE_ARROW.outline, VEHICLE_ARROW.outlineWidth),
  ),
  'position-arrow': createPosition(
    VEHICLE_ARROW.size,
    `<path d="${VEHICLE_ARROW.path}" fill="${VEHICLE_ARROW.fill}" stroke="${VEHICLE_ARROW.outline}" stroke-width="${VEHICLE_ARROW.outlineWidth}" stroke-linejoin="round"/>`,
  ),
}
