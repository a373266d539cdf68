import { useMemo, useState, type ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import EmptyGarageCard from '@/components/states/EmptyGarageCard'
import StateCard from '@/components/states/StateCard'
import { getMonthStart, type CalendarDate } from '@/domain/dates/calendarDate'
import { listAgenda, listDayAgenda, type AgendaItem } from '@/domain/deadlines/agenda'
import { joinVehicles } from '@/domain/deadlines/deadline'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { useVehicles } from '@/hooks/useVehicles'
import { formatDateHeading } from '@/lang/formatDeadline'
import type { Locale } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DeadlineRow from './DeadlineRow'
import MonthCard from './MonthCard'
import { useDeadlines } from './useDeadlines'

const formatSectionTitle = (locale: Locale, section: 'overdue' | CalendarDate, today: CalendarDate): string => {
  if (section === 'overdue') {
    return locale.t('deadlines.overdue')
  }
  return section === getMonthStart(today)
    ? locale.t('deadlines.thisMonth')
    : formatDateHeading(locale, section, 'LLLL yyyy')
}

const CalendarScreen = (): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const navigation = useAppNavigation()
  const today = useToday()
  const vehicles = useVehicles()
  const deadlines = useDeadlines()
  /** Null follows the current month. */
  const [chosenMonthStart, setChosenMonthStart] = useState<CalendarDate | null>(null)
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null)

  const monthStart = chosenMonthStart ?? getMonthStart(selectedDate ?? today)
  const agenda = useMemo(() => {
    const entries = joinVehicles(deadlines, vehicles)
    return selectedDate ? listDayAgenda(entries, selectedDate) : listAgenda(entries, monthStart, today)
  }, [deadlines, vehicles, selectedDate, monthStart, today])

  if (vehicles.length === 0) {
    return (
      <ScrollScreen title={t('deadlines.tab')}>
        <EmptyGarageCard />
      </ScrollScreen>
    )
  }

  const showMonth = (nextMonthStart: CalendarDate | null): void => {
    setChosenMonthStart(nextMonthStart)
    setSelectedDate(null)
  }
  const addDeadline = (): void =>
    navigation.navigate('DeadlineForm', { vehicleId: vehicles[0].id, dueDate: selectedDate })

  const actions = (
    <>
      {monthStart !== getMonthStart(today) && (
        <IconButton
          icon="calendar-today"
          label={t('deadlines.showCurrentMonth')}
          color="onAppBar"
          onPress={() => showMonth(null)}
        />
      )}
      <IconButton icon="plus" label={t('deadlines.addDeadline')} color="onAppBar" onPress={addDeadline} />
    </>
  )
  const header = (
    <>
      <MonthCard
        monthStart={monthStart}
        selectedDate={selectedDate}
        onChangeMonth={showMonth}
        onSelectDate={setSelectedDate}
      />
      {selectedDate !== null && (
        <SectionHeader
          title={formatDateHeading(locale, selectedDate, 'd MMMM')}
          action={{ label: t('common.showAll'), onPress: () => setSelectedDate(null) }}
        />
      )}
    </>
  )
  const nothingDueKey = selectedDate ? 'deadlines.nothingDueOnDay' : 'deadlines.nothingDueFromMonth'
  const emptyState = (
    <StateCard
      icon="calendar-check-outline"
      title={t(deadlines.length === 0 ? 'deadlines.emptyTitle' : 'deadlines.nothingDue')}
      message={t(deadlines.length === 0 ? 'deadlines.emptyMessage' : nothingDueKey)}
      action={{ label: t('deadlines.addDeadline'), icon: 'plus', onPress: addDeadline }}
    />
  )
  const renderItem = ({ section, deadline, vehicle }: AgendaItem): ReactElement => (
    <>
      {section !== null && <SectionHeader title={formatSectionTitle(locale, section, today)} />}
      <ListCard>
        <DeadlineRow deadline={deadline} vehicle={vehicles.length > 1 ? vehicle : undefined} />
      </ListCard>
    </>
  )

  return (
    <ScreenFrame title={t('deadlines.tab')} actions={actions}>
      <CardList
        data={agenda}
        keyExtractor={({ deadline }) => deadline.id}
        header={header}
        footer={agenda.length === 0 && emptyState}
        renderCard={renderItem}
      />
    </ScreenFrame>
  )
}

export default CalendarScreen
