import type { ReactElement } from 'react'
import type { ThemeColors } from '@/config/theme.config'
import type { WidgetContent } from '../widgetContent'
import CalendarLayout from './CalendarLayout'
import GarageLayout from './GarageLayout'
import ItemLayout from './ItemLayout'
import VehicleLayout from './VehicleLayout'
import { CARD_PADDING, type WidgetColors } from './widgetStyle'

interface AndroidWidgetLayoutProps {
  content: WidgetContent
  colors: ThemeColors
  /** The widget's size on the home screen, in dp. */
  width: number
  height: number
}

/** The library calls widget components as plain functions, so none of them can use a hook or return null. */
const AndroidWidgetLayout = ({ content, colors, width, height }: AndroidWidgetLayoutProps): ReactElement => {
  const layoutProps = {
    colors: colors as WidgetColors,
    width: width - 2 * CARD_PADDING,
    height: height - 2 * CARD_PADDING,
  }
  switch (content.layout) {
    case 'item':
      return <ItemLayout content={content} {...layoutProps} />
    case 'vehicle':
      return <VehicleLayout content={content} {...layoutProps} />
    case 'garage':
      return <GarageLayout content={content} {...layoutProps} />
    case 'calendar':
      return <CalendarLayout content={content} {...layoutProps} />
  }
}

export default AndroidWidgetLayout
