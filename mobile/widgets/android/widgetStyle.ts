import type { ClickActionProps, HexColor } from 'react-native-android-widget'
import type { ColorName } from '@/config/theme.config'

export type WidgetColors = Record<ColorName, HexColor>

export interface LayoutProps<Content> {
  content: Content
  colors: WidgetColors
  /** The size inside the card's padding, in dp. */
  width: number
  height: number
}

export const CARD_PADDING = 14
export const HEADER_HEIGHT = 28

/** The library draws a widget as one picture, so screen readers need `texts` as a label. */
export const createLinkProps = (url: string, ...texts: string[]): ClickActionProps => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri: url },
  accessibilityLabel: texts.filter(Boolean).join(', '),
})

/** The `rows` that fit below the header; at least one. */
export const fitRows = <Row>(rows: Row[], rowHeight: number, height: number): Row[] =>
  rows.slice(0, Math.max(1, Math.floor((height - HEADER_HEIGHT) / rowHeight)))
