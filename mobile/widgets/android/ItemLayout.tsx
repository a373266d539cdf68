import type { ReactElement } from 'react'
import { FlexWidget } from 'react-native-android-widget'
import type { ItemContent } from '../widgetContent'
import WidgetBadge from './WidgetBadge'
import WidgetCard from './WidgetCard'
import { createLinkProps, type LayoutProps } from './widgetStyle'
import WidgetText from './WidgetText'

const MIN_HEIGHT_WITH_BADGE = 116

const ItemLayout = ({ content, colors, height }: LayoutProps<ItemContent>): ReactElement => {
  const { url, title, caption, countdown, tone } = content
  const countdownColor = tone === 'danger' ? colors.danger : colors.text
  return (
    <WidgetCard link={createLinkProps(url, title, countdown, caption)} backgroundColor={colors.surface}>
      {height >= MIN_HEIGHT_WITH_BADGE && <WidgetBadge item={content} colors={colors} />}
      <FlexWidget style={{ flex: 1 }} />
      {countdown !== '' && <WidgetText text={countdown} size={30} color={countdownColor} isStrong isFitted />}
      <WidgetText text={title} size={15} color={colors.text} isStrong isFitted />
      <WidgetText text={caption} size={13} color={colors.textSecondary} lineCount={countdown === '' ? 3 : 1} />
    </WidgetCard>
  )
}

export default ItemLayout
