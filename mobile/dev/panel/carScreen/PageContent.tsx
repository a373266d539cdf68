import { Fragment, type ReactNode } from 'react'
import type { SendCommand } from '@/carScreen/CarDisplay'
import type { CarPage } from '@/carScreen/CarView'
import AppText from '@/components/AppText'
import ListRow from '@/components/ListRow'
import { joinCaption } from '@/lang/locale'

interface PageContentProps {
  page: CarPage
  sendCommand: SendCommand
}

const PageContent = ({ page, sendCommand }: PageContentProps): ReactNode => {
  if (page.kind === 'message') {
    return <ListRow icon={page.icon} title={page.title} subtitle={page.text} />
  }
  if (page.kind === 'preview') {
    const { destination, arrivalTime } = page.route
    const subtitle = joinCaption(`${page.arrivalLabel} ${arrivalTime}`, page.note)
    return <ListRow icon="map-marker-path" title={destination.label} subtitle={subtitle} />
  }
  return page.sections.map(({ title, rows }) => (
    <Fragment key={title}>
      <AppText variant="captionStrong">{title}</AppText>
      {rows.map(({ icon, label, detail, command }, index) => (
        <ListRow
          key={index}
          icon={icon}
          title={label}
          subtitle={detail ?? undefined}
          onPress={() => sendCommand(command)}
        />
      ))}
    </Fragment>
  ))
}

export default PageContent
