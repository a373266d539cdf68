import { Fragment, type ReactNode } from 'react'
import type { SendCommand } from '@/carScreen/CarDisplay'
import type { CarPage, CarRow } from '@/carScreen/CarView'
import AppText from '@/components/AppText'
import ListRow from '@/components/ListRow'
import { joinCaption } from '@/lang/locale'
import QueryField from './QueryField'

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

  const renderRows = (rows: CarRow[]): ReactNode =>
    rows.map(({ icon, label, detail, command }, index) => (
      <ListRow
        key={index}
        icon={icon}
        title={label}
        subtitle={detail ?? undefined}
        onPress={() => sendCommand(command)}
      />
    ))

  if (page.kind === 'search') {
    return (
      <>
        <QueryField label={page.title} onChangeQuery={(query) => sendCommand({ type: 'searchText', query })} />
        {renderRows(page.rows)}
      </>
    )
  }
  return page.sections.map(({ title, rows }) => (
    <Fragment key={title}>
      <AppText variant="captionStrong">{title}</AppText>
      {renderRows(rows)}
    </Fragment>
  ))
}

export default PageContent
