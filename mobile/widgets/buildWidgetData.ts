import { DEADLINE_TONES } from '@/config/deadlineStyles.config'
import { addCalendarDays, countDaysBetween, getMonthStart, type CalendarDate } from '@/domain/dates/calendarDate'
import { getDeadlineStatus, joinVehicles, type Deadline, type VehicleDeadline } from '@/domain/deadlines/deadline'
import { createAppLink } from '@/domain/links/appLinks'
import { getGarageValue, getValuationKey, type Valuation } from '@/domain/valuation/valuation'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { formatCountdown, formatDateHeading, formatDueDate } from '@/lang/formatDeadline'
import { joinCaption, type Locale } from '@/lang/locale'
import type { GarageRow, ItemContent, WidgetContent, WidgetData, WidgetItem } from './widgetContent'

export interface WidgetSource {
  locale: Locale
  today: CalendarDate
  /** The primary vehicle is first. */
  vehicles: Vehicle[]
  valuations: Partial<Record<string, Valuation>>
  /** In ascending order of due date. */
  deadlines: Deadline[]
}

const MAX_GARAGE_ROW_COUNT = 8
const MAX_CALENDAR_ROW_COUNT = 5

const createEmptyContent = ({ locale: { t }, vehicles }: WidgetSource): ItemContent => {
  const hasVehicle = vehicles.length > 0
  return {
    layout: 'item',
    url: createAppLink(hasVehicle ? 'calendar' : 'garage'),
    icon: hasVehicle ? 'calendar' : 'vehicle',
    tone: 'primary',
    title: t(hasVehicle ? 'widgets.noDeadline' : 'widgets.noVehicle'),
    caption: t(hasVehicle ? 'widgets.noDeadlineHint' : 'widgets.noVehicleHint'),
    countdown: '',
  }
}

const createGarageRow = ({ locale, valuations }: WidgetSource, vehicle: Vehicle): GarageRow => {
  const medianGel = valuations[getValuationKey(vehicle)]?.medianGel
  return {
    url: createAppLink(`vehicle/${vehicle.id}`),
    name: getVehicleName(vehicle),
    value: medianGel ? locale.formatGel(medianGel) : locale.t('widgets.noValue'),
    isPrimary: vehicle.isPrimary,
  }
}

const buildVehicleContent = (source: WidgetSource): WidgetContent => {
  const vehicle = source.vehicles.at(0)
  if (!vehicle) {
    return createEmptyContent(source)
  }
  const { url, name, value } = createGarageRow(source, vehicle)
  return { layout: 'vehicle', url, name, value, bodyType: vehicle.bodyType }
}

const buildGarageContent = (source: WidgetSource): WidgetContent => {
  const { locale, vehicles, valuations } = source
  // A list of one row would repeat its value as the total and leave the widget empty.
  if (vehicles.length < 2) {
    return buildVehicleContent(source)
  }
  const { totalGel } = getGarageValue(vehicles, valuations)
  return {
    layout: 'garage',
    url: createAppLink('garage'),
    title: joinCaption(locale.t('garage.title'), vehicles.length),
    total: totalGel > 0 ? locale.formatGel(totalGel) : '—',
    rows: vehicles.slice(0, MAX_GARAGE_ROW_COUNT).map((vehicle) => createGarageRow(source, vehicle)),
  }
}

/** A deadline on each of `dayCount` days from today, and then without a countdown, which cannot become wrong. */
const listDailyItems = ({ locale, today }: WidgetSource, entry: VehicleDeadline, dayCount: number): WidgetItem[] => {
  const { deadline, vehicle } = entry
  const item: WidgetItem = {
    url: createAppLink(`deadline/${deadline.id}`),
    icon: deadline.type,
    tone: 'neutral',
    title: locale.t(`deadlines.${deadline.type}`),
    caption: joinCaption(formatDueDate(locale, deadline.dueDate, today), vehicle.model),
    countdown: '',
  }
  const daysLeftToday = countDaysBetween(today, deadline.dueDate)
  const countedItems = Array.from({ length: dayCount }, (_, dayIndex) => ({
    ...item,
    tone: DEADLINE_TONES[getDeadlineStatus(deadline, daysLeftToday - dayIndex)],
    countdown: formatCountdown(locale, daysLeftToday - dayIndex),
  }))
  return [...countedItems, item]
}

const buildDeadlineTimelines = (
  source: WidgetSource,
  dayCount: number,
): Pick<WidgetData, 'NextDeadlineWidget' | 'CalendarWidget'> => {
  const { locale, today, vehicles, deadlines } = source
  const openDeadlines = deadlines.filter(({ isDone }) => !isDone)
  const entries = joinVehicles(openDeadlines, vehicles).slice(0, MAX_CALENDAR_ROW_COUNT)
  if (entries.length === 0) {
    const timeline = [{ date: today, content: createEmptyContent(source) }]
    return { NextDeadlineWidget: timeline, CalendarWidget: timeline }
  }

  const monthStart = getMonthStart(entries[0].deadline.dueDate)
  const isOneMonth = entries.every(({ deadline }) => getMonthStart(deadline.dueDate) === monthStart)
  const title = isOneMonth ? formatDateHeading(locale, monthStart, 'LLLL') : locale.t('deadlines.tab')
  const itemsByRow = entries.map((entry) => listDailyItems(source, entry, dayCount))
  const dates = itemsByRow[0].map((_, dayIndex) => addCalendarDays(today, dayIndex))
  return {
    NextDeadlineWidget: dates.map((date, dayIndex) => ({
      date,
      content: { layout: 'item', ...itemsByRow[0][dayIndex] },
    })),
    CalendarWidget: dates.map((date, dayIndex) => ({
      date,
      content: {
        layout: 'calendar',
        url: createAppLink('calendar'),
        title,
        rows: itemsByRow.map((items) => items[dayIndex]),
      },
    })),
  }
}

/** Builds the data of all four widgets, with countdowns for `dayCount` days from today. */
export const buildWidgetData = (source: WidgetSource, dayCount: number): WidgetData => ({
  ...buildDeadlineTimelines(source, dayCount),
  VehicleWidget: [{ date: source.today, content: buildVehicleContent(source) }],
  GarageWidget: [{ date: source.today, content: buildGarageContent(source) }],
})
