import { mkdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { LIGHT_COLORS as COLORS } from '../../mobile/config/theme.config'
import { writePng } from './writePng'

const HEIGHT = 160
const WIDE_WIDTH = 340
const PADDING = 16
const PIXELS_PER_POINT = 2

const drawBox = (x: number, y: number, width: number, height: number, fill: string, radius = height / 2): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`

const drawCard = (width: number, fill: string, shapes: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${HEIGHT}">
     ${drawBox(0, 0, width, HEIGHT, fill, 24)}${shapes.join('')}
   </svg>`

const drawDeadlineBadge = (y: number, tone: 'warning' | 'success'): string =>
  `${drawBox(PADDING, y, 40, 40, COLORS[`${tone}Tint`], 12)}
   <path d="M${PADDING + 11} ${y + 13}h18v17h-18zm5 -3v4m8 -4v4m-8 8l3 3l5 -6" fill="none" stroke="${COLORS[tone]}"
     stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`

const drawNextDeadline = (): string =>
  drawCard(HEIGHT, COLORS.surface, [
    drawDeadlineBadge(PADDING, 'warning'),
    drawBox(PADDING, 86, 112, 18, COLORS.brand),
    drawBox(PADDING, 115, 80, 10, COLORS.textSecondary),
    drawBox(PADDING, 134, 100, 8, COLORS.outline),
  ])

const drawVehicle = (artworkPng: Buffer): string =>
  drawCard(HEIGHT, COLORS.primary, [
    drawBox(PADDING, 20, 80, 10, COLORS.onPrimary),
    `<image x="12" y="42" width="136" height="70" href="data:image/png;base64,${artworkPng.toString('base64')}"/>`,
    drawBox(PADDING, 124, 92, 18, COLORS.onPrimary),
  ])

const drawGarage = (): string =>
  drawCard(WIDE_WIDTH, COLORS.surface, [
    drawBox(PADDING, 22, 72, 12, COLORS.textSecondary),
    drawBox(240, 20, 84, 16, COLORS.primary),
    ...[96, 72, 140].flatMap((nameWidth, rowIndex) => {
      const y = 58 + 34 * rowIndex
      return [
        drawBox(PADDING, y, 10, 10, rowIndex === 0 ? COLORS.brand : COLORS.outline),
        drawBox(38, y, nameWidth, 10, COLORS.outline),
        drawBox(268, y, 56, 10, COLORS.textSecondary),
      ]
    }),
  ])

const drawCalendar = (): string =>
  drawCard(WIDE_WIDTH, COLORS.surface, [
    drawBox(PADDING, 22, 60, 12, COLORS.textSecondary),
    ...(['warning', 'success'] as const).flatMap((tone, rowIndex) => {
      const y = 50 + 52 * rowIndex
      return [
        drawDeadlineBadge(y, tone),
        drawBox(68, y + 7, 80, 10, COLORS.textSecondary),
        drawBox(68, y + 25, 110, 8, COLORS.outline),
        drawBox(254, y + 9, 70, 22, COLORS[`${tone}Tint`]),
      ]
    }),
  ])

/** Draws the pictures for Android's widget picker. Bars replace the text, since one picture serves every language. */
export const buildWidgetPreviews = async (artworkDirectory: string, outputDirectory: string): Promise<void> => {
  const previews = {
    NextDeadlineWidget: drawNextDeadline(),
    VehicleWidget: drawVehicle(await readFile(path.join(artworkDirectory, 'hatchback.png'))),
    GarageWidget: drawGarage(),
    CalendarWidget: drawCalendar(),
  }
  await mkdir(outputDirectory, { recursive: true })
  for (const [widgetName, svg] of Object.entries(previews)) {
    await writePng(path.join(outputDirectory, `${widgetName}.png`), svg, { mode: 'zoom', value: PIXELS_PER_POINT })
  }
}
