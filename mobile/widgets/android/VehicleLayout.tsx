import type { ReactElement } from 'react'
import { FlexWidget, ImageWidget } from 'react-native-android-widget'
import { ARTWORK_HEIGHT, ARTWORK_WIDTH } from '@/components/vehicleArtwork/shapes'
import { WIDGET_ARTWORK } from '../widgetArtwork'
import type { VehicleContent } from '../widgetContent'
import WidgetCard from './WidgetCard'
import { createLinkProps, type LayoutProps } from './widgetStyle'
import WidgetText from './WidgetText'

const TEXTS_HEIGHT = 50
/** A launcher can report a size of 0 before it has placed the widget, and Android rejects an empty bitmap. */
const MIN_ARTWORK_SCALE = 0.2

const VehicleLayout = ({ content, colors, width, height }: LayoutProps<VehicleContent>): ReactElement => {
  const { url, name, value, bodyType } = content
  const scale = Math.max(MIN_ARTWORK_SCALE, Math.min(width / ARTWORK_WIDTH, (height - TEXTS_HEIGHT) / ARTWORK_HEIGHT))
  return (
    <WidgetCard
      link={createLinkProps(url, name, value)}
      backgroundGradient={{ from: colors.appBar, to: colors.appBarGlow, orientation: 'TL_BR' }}
    >
      <WidgetText text={name} size={15} color={colors.onAppBar} isStrong />
      <FlexWidget style={{ flex: 1, width: 'match_parent', alignItems: 'center', justifyContent: 'center' }}>
        <ImageWidget
          image={WIDGET_ARTWORK[bodyType]}
          imageWidth={ARTWORK_WIDTH * scale}
          imageHeight={ARTWORK_HEIGHT * scale}
        />
      </FlexWidget>
      <WidgetText text={value} size={22} color={colors.onAppBar} isStrong isFitted />
    </WidgetCard>
  )
}

export default VehicleLayout
