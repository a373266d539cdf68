import type { ReactElement, ReactNode } from 'react'
import { FlexWidget, type ClickActionProps } from 'react-native-android-widget'
import { SPACING } from '@/config/theme.config'

interface WidgetRowProps {
  height: number
  link?: ClickActionProps
  leading?: ReactNode
  /** Takes the width that `leading` and `trailing` leave. */
  children: ReactNode
  trailing?: ReactNode
}

const WidgetRow = ({ height, link, leading, children, trailing }: WidgetRowProps): ReactElement => (
  <FlexWidget {...link} style={{ height, width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
    {leading}
    <FlexWidget style={{ flex: 1, marginLeft: leading ? SPACING.md : 0, marginRight: SPACING.sm }}>
      {children}
    </FlexWidget>
    {trailing}
  </FlexWidget>
)

export default WidgetRow
