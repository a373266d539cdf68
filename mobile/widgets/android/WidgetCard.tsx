import type { ReactElement, ReactNode } from 'react'
import { FlexWidget, type BackgroundStyleProps, type ClickActionProps } from 'react-native-android-widget'
import { RADIUS } from '@/config/theme.config'
import { CARD_PADDING } from './widgetStyle'

interface WidgetCardProps extends BackgroundStyleProps {
  link: ClickActionProps
  children: ReactNode
}

const WidgetCard = ({ link, children, ...background }: WidgetCardProps): ReactElement => (
  <FlexWidget
    {...link}
    style={{
      ...background,
      width: 'match_parent',
      height: 'match_parent',
      padding: CARD_PADDING,
      borderRadius: RADIUS.sheet,
    }}
  >
    {children}
  </FlexWidget>
)

export default WidgetCard
