import { AppRegistry, NativeModules } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS } from '@/config/theme.config'
import { androidWidgets } from '@/widgets/android/androidWidgets'
import { buildWidgetData } from '@/widgets/buildWidgetData'
import { describeTree, EMPTY_SOURCE, EXPECTED_WIDGETS, WIDGET_SOURCE } from './widgetSamples'

// The library's JavaScript runs as on Android, above a mock of its native module.
jest.mock('react-native-android-widget', () => {
  const reactNative = require('react-native')
  reactNative.Platform.OS = 'android'
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() }
  return jest.requireActual('react-native-android-widget')
})

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget

/** Runs the task that Android starts to update one widget, and returns the light and dark trees that it draws. */
const runUpdateTask = async (source, widgetName, size = { width: 320, height: 180 }) => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined)
  androidWidgets.registerDataSource(async () => buildWidgetData(source, 1))
  const [, getTask] = registerTask.mock.lastCall
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, ...size })
  return drawWidgetById.mock.lastCall[0]
}

beforeEach(() => drawWidgetById.mockClear())

describe('Android widgets', () => {
  it.each(EXPECTED_WIDGETS)('draw the texts and links of $name', async ({ name, ...expected }) => {
    const { light } = await runUpdateTask(WIDGET_SOURCE, name)

    expect(describeTree(light)).toEqual(expected)
  })

  it('draw the empty state', async () => {
    const { light } = await runUpdateTask(EMPTY_SOURCE, 'GarageWidget')

    expect(describeTree(light).texts).toEqual(['Add your car', 'See its value and dates here'])
  })

  it('draw both themes', async () => {
    expect(await runUpdateTask(WIDGET_SOURCE, 'GarageWidget')).toMatchObject({
      light: { props: { backgroundColor: LIGHT_COLORS.surface } },
      dark: { props: { backgroundColor: DARK_COLORS.surface } },
    })
  })

  it('omit the rows that do not fit', async () => {
    const { light } = await runUpdateTask(WIDGET_SOURCE, 'CalendarWidget', { width: 250, height: 110 })

    expect(describeTree(light).paths).toEqual(['calendar', 'deadline/inspection'])
  })

  it('are redrawn by the app only where they are on the home screen', async () => {
    getWidgetInfo.mockImplementation(async (name) =>
      name === 'VehicleWidget' ? [{ widgetId: 7, width: 160, height: 160 }] : [],
    )

    await androidWidgets.updateWidgets(buildWidgetData(WIDGET_SOURCE, 1))

    expect(drawWidgetById.mock.calls).toEqual([[expect.anything(), 'VehicleWidget', 7]])
  })
})
