import type { Tone } from '@/config/theme.config'
import type { CalendarDate } from '@/domain/dates/calendarDate'
import type { DeadlineType } from '@/domain/deadlines/deadline'
import type { BodyType } from '@/domain/vehicle/vehicle'

/** `plugins/withWidgets.js` declares the same names to both platforms. */
export const WIDGET_NAMES = ['NextDeadlineWidget', 'VehicleWidget', 'GarageWidget', 'CalendarWidget'] as const

export type WidgetName = (typeof WIDGET_NAMES)[number]
export type WidgetIcon = DeadlineType | 'vehicle' | 'calendar'

/** A deadline, or an empty state, whose `countdown` is empty. */
export interface WidgetItem {
  url: string
  icon: WidgetIcon
  tone: Tone
  title: string
  caption: string
  countdown: string
}

export interface ItemContent extends WidgetItem {
  layout: 'item'
}

export interface VehicleContent {
  layout: 'vehicle'
  url: string
  name: string
  value: string
  bodyType: BodyType
}

export interface GarageRow {
  url: string
  name: string
  value: string
  isPrimary: boolean
}

export interface GarageContent {
  layout: 'garage'
  url: string
  title: string
  total: string
  rows: GarageRow[]
}

export interface CalendarContent {
  layout: 'calendar'
  url: string
  title: string
  rows: WidgetItem[]
}

/** What a widget shows, already translated. It holds no null, which iOS cannot store in UserDefaults. */
export type WidgetContent = ItemContent | VehicleContent | GarageContent | CalendarContent

/** `content` shows from the start of `date` until the next entry. */
export interface WidgetEntry {
  date: CalendarDate
  content: WidgetContent
}

/** The timeline of each widget. Its first entry is today's. */
export type WidgetData = Record<WidgetName, WidgetEntry[]>
