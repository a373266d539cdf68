import type { ReactElement } from 'react'
import { FlexWidget } from 'react-native-android-widget'
import type { GarageContent, GarageRow } from '../widgetContent'
import WidgetCard from './WidgetCard'
import WidgetRow from './WidgetRow'
import { createLinkProps, fitRows, HEADER_HEIGHT, type LayoutProps } from './widgetStyle'
import WidgetText from './WidgetText'

const ROW_HEIGHT = 34

const GarageLayout = ({ content, colors, height }: LayoutProps<GarageContent>): ReactElement => {
  const renderRow = ({ url, name, value, isPrimary }: GarageRow): ReactElement => {
    const dotColor = isPrimary ? colors.brand : colors.outlineStrong
    return (
      <WidgetRow
        key={url}
        height={ROW_HEIGHT}
        link={createLinkProps(url, name, value)}
        leading={<FlexWidget style={{ width: 10, height: 10, borderRadius: 5, backgroundColor: dotColor }} />}
        trailing={<WidgetText text={value} size={15} color={colors.text} isStrong />}
      >
        <WidgetText text={name} size={15} color={colors.text} />
      </WidgetRow>
    )
  }

  return (
    <WidgetCard link={createLinkProps(content.url, content.title, content.total)} backgroundColor={colors.surface}>
      <WidgetRow
        height={HEADER_HEIGHT}
        trailing={<WidgetText text={content.total} size={20} color={colors.primary} isStrong />}
      >
        <WidgetText text={content.title} size={15} color={colors.text} isStrong />
      </WidgetRow>
      {fitRows(content.rows, ROW_HEIGHT, height).map(renderRow)}
    </WidgetCard>
  )
}

export default GarageLayout
