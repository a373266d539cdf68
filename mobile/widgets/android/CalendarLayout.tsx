import type { ReactElement } from 'react'
import type { CalendarContent, WidgetItem } from '../widgetContent'
import WidgetBadge from './WidgetBadge'
import WidgetCard from './WidgetCard'
import WidgetRow from './WidgetRow'
import { createLinkProps, fitRows, HEADER_HEIGHT, type LayoutProps } from './widgetStyle'
import WidgetText from './WidgetText'

const ROW_HEIGHT = 50
const MIN_WIDTH_WITH_BADGES = 300

const CalendarLayout = ({ content, colors, width, height }: LayoutProps<CalendarContent>): ReactElement => {
  const renderChip = ({ countdown, tone }: WidgetItem): ReactElement => (
    <WidgetText
      text={countdown}
      size={12}
      color={colors[tone]}
      isStrong
      style={{ paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12, backgroundColor: colors[`${tone}Tint`] }}
    />
  )
  const renderRow = (item: WidgetItem): ReactElement => (
    <WidgetRow
      key={item.url}
      height={ROW_HEIGHT}
      link={createLinkProps(item.url, item.title, item.countdown, item.caption)}
      leading={width >= MIN_WIDTH_WITH_BADGES && <WidgetBadge item={item} colors={colors} />}
      trailing={item.countdown !== '' && renderChip(item)}
    >
      <WidgetText text={item.title} size={15} color={colors.text} isStrong isFitted />
      <WidgetText text={item.caption} size={13} color={colors.textSecondary} />
    </WidgetRow>
  )

  return (
    <WidgetCard link={createLinkProps(content.url, content.title)} backgroundColor={colors.surface}>
      <WidgetRow height={HEADER_HEIGHT}>
        <WidgetText text={content.title} size={15} color={colors.text} isStrong />
      </WidgetRow>
      {fitRows(content.rows, ROW_HEIGHT, height).map(renderRow)}
    </WidgetCard>
  )
}

export default CalendarLayout
