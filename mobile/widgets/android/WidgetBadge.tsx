import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { FlexWidget, IconWidget } from 'react-native-android-widget'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import type { WidgetItem } from '../widgetContent'
import type { WidgetColors } from './widgetStyle'

interface WidgetBadgeProps {
  item: WidgetItem
  colors: WidgetColors
}

const ICON_NAMES = { ...DEADLINE_ICONS, vehicle: 'car-side', calendar: 'calendar-plus' } as const

const WidgetBadge = ({ item: { icon, tone }, colors }: WidgetBadgeProps): ReactElement => (
  <FlexWidget
    style={{
      width: 38,
      height: 38,
      borderRadius: 12,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors[`${tone}Tint`],
    }}
  >
    <IconWidget
      font="MaterialCommunityIcons"
      icon={String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[ICON_NAMES[icon]]))}
      size={22}
      style={{ color: colors[tone] }}
    />
  </FlexWidget>
)

export default WidgetBadge
