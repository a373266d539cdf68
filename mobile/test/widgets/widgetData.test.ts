import { LOCALES } from '@/lang/locale'
import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import { buildWidgetData } from '@/widgets/buildWidgetData'
import { INSPECTION } from '../support/deadlineSamples'
import { PRIUS } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { EMPTY_SOURCE, WIDGET_SOURCE } from './widgetSamples'

describe('buildWidgetData', () => {
  it.each([
    [0, '2027-01-08', 'In 7\u00A0days', 'warning'],
    [6, '2027-01-14', 'Tomorrow', 'warning'],
    [7, '2027-01-15', 'Today', 'warning'],
    [24, '2027-02-01', '17\u00A0days overdue', 'danger'],
  ])('counts down in entry %d, of %s, to "%s"', (index, date, countdown, tone) => {
    expect(buildWidgetData(WIDGET_SOURCE, 30).NextDeadlineWidget[index]).toMatchObject({
      date,
      content: { countdown, tone },
    })
  })

  it('ends a timeline with the due date and no countdown', () => {
    expect(buildWidgetData(WIDGET_SOURCE, 2).NextDeadlineWidget.at(-1)).toMatchObject({
      date: '2027-01-10',
      content: { countdown: '', caption: '15\u00A0January\u00A0· Prius' },
    })
  })

  it('leads every widget of an empty garage to the garage', () => {
    const contents = Object.values(buildWidgetData(EMPTY_SOURCE, 30)).map(([{ content }]) => content)

    expect(contents).toMatchObject(Array(4).fill({ title: 'Add your car', url: 'carvalue://garage' }))
  })

  it('pictures the only vehicle in the garage widget', () => {
    const data = buildWidgetData({ ...WIDGET_SOURCE, vehicles: WIDGET_SOURCE.vehicles.slice(0, 1) }, 30)

    expect(data.GarageWidget).toMatchObject([{ content: { layout: 'vehicle', name: 'Toyota Prius' } }])
  })

  it('leads to the calendar when there is no deadline', () => {
    const data = buildWidgetData({ ...WIDGET_SOURCE, deadlines: [] }, 30)

    expect(data.NextDeadlineWidget).toMatchObject([{ content: { title: 'No deadlines', url: 'carvalue://calendar' } }])
  })

  it.each([
    ['ka', 'იანვარი'],
    ['ru', 'Январь'],
  ])('names the month in %s', (language, expected) => {
    const data = buildWidgetData({ ...WIDGET_SOURCE, locale: LOCALES[language] }, 1)

    expect(data.CalendarWidget[0].content.title).toBe(expected)
  })
})

describe('the widgets', () => {
  const startWithInspection = async () => {
    const { fakes, stores, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
    await stores.deadlines.getState().saveDeadline({ ...INSPECTION, vehicleId: vehicleIds[0] })
    return fakes
  }
  const getShownContent = async (fakes, name) => {
    await flushPromises()
    return fakes.homeWidgets.updateWidgets.mock.lastCall[0][name][0].content
  }

  it('receive a value when it arrives', async () => {
    const { fakes } = await startRuntime({ vehicles: [PRIUS] })

    expect(await getShownContent(fakes, 'VehicleWidget')).toMatchObject({ value: '17,500\u00A0₾' })
  })

  it('receive a saved deadline', async () => {
    const fakes = await startWithInspection()

    expect(await getShownContent(fakes, 'NextDeadlineWidget')).toMatchObject({ countdown: 'In 7\u00A0days' })
  })

  it('recount the days left when the system starts the closed app', async () => {
    const fakes = await startWithInspection()
    fakes.clock.setNow('2027-01-14T00:10:00')

    registerHeadlessTasks(createRuntime(fakes))
    const [loadData] = fakes.homeWidgets.registerDataSource.mock.lastCall

    expect((await loadData()).NextDeadlineWidget[0].content.countdown).toBe('Tomorrow')
  })
})
