import { runInNewContext } from 'node:vm'
import * as modifiers from '@expo/ui/swift-ui/modifiers'
import { DARK_COLORS } from '@/config/theme.config'
import { buildWidgetData } from '@/widgets/buildWidgetData'
import { createIosWidgets } from '@/widgets/ios/createIosWidgets'
import layoutSource from '@/widgets/ios/IosWidgetLayout'
import { describeTree, EMPTY_SOURCE, EXPECTED_WIDGETS, WIDGET_SOURCE } from './widgetSamples'

const mockTimelines = {}
const mockCopyFile = jest.fn()

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/',
  createWidget: (name) => ({ updateTimeline: (entries) => (mockTimelines[name] = entries) }),
}))
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ hash: 'abc', downloadAsync: async () => ({ localUri: 'file:///bundle/car.png' }) }) },
}))
jest.mock('expo-file-system', () => ({
  File: jest.fn((...parts) => ({ uri: parts.join(''), exists: false, copy: mockCopyFile })),
}))

const createNode = (type, { children, ...props }) =>
  type === 'Text' ? { ...props, text: children } : { ...props, children }

/** The globals of the widget extension, which evaluates the layout without the app's modules. */
const EXTENSION_GLOBALS = {
  ...modifiers,
  ...Object.fromEntries(['Circle', 'HStack', 'Image', 'Link', 'Spacer', 'Text', 'VStack'].map((name) => [name, name])),
  _jsx: createNode,
  _jsxs: createNode,
}

const renderLayout = (props, environment = {}) =>
  runInNewContext(`(${layoutSource})`, EXTENSION_GLOBALS)(props, { widgetContentMargins: {}, ...environment })

const sendTimelines = async (source) => {
  const widgets = createIosWidgets()
  await widgets.updateWidgets(buildWidgetData(source, widgets.timelineDayCount))
  return mockTimelines
}

describe('iOS widgets', () => {
  it.each(EXPECTED_WIDGETS)('draw the texts and links of $name', async ({ name, ...expected }) => {
    const timelines = await sendTimelines(WIDGET_SOURCE)

    expect(describeTree(renderLayout(timelines[name][0].props))).toEqual(expected)
  })

  it('draw the empty state', async () => {
    const { VehicleWidget } = await sendTimelines(EMPTY_SOURCE)

    expect(describeTree(renderLayout(VehicleWidget[0].props)).texts).toEqual([
      'Add your car',
      'See its value and dates here',
    ])
  })

  it('draw a placeholder without props', () => {
    expect(describeTree(renderLayout({})).texts).toEqual([])
  })

  it('follow the dark theme', async () => {
    const { GarageWidget } = await sendTimelines(WIDGET_SOURCE)

    const tree = renderLayout(GarageWidget[0].props, { colorScheme: 'dark' })

    expect(tree.modifiers).toContainEqual(modifiers.containerBackground(DARK_COLORS.surface, 'widget'))
  })

  it('change the countdown at local midnight', async () => {
    const { NextDeadlineWidget } = await sendTimelines(WIDGET_SOURCE)

    expect(NextDeadlineWidget[1]).toMatchObject({
      date: new Date('2027-01-09T00:00:00'),
      props: { content: { countdown: 'In 6\u00A0days' } },
    })
  })

  it('store no null, which UserDefaults rejects', async () => {
    const json = JSON.stringify(await sendTimelines(WIDGET_SOURCE), (_key, value) => value ?? null)

    expect(json).not.toContain('null')
  })

  it('read the artwork from the shared directory', async () => {
    const { VehicleWidget } = await sendTimelines(WIDGET_SOURCE)

    expect(VehicleWidget[0].props.artworkUri).toBe('file:///group/abc.png')
  })

  it('show the value when the artwork cannot be copied', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('Disk full'))

    const { VehicleWidget } = await sendTimelines(WIDGET_SOURCE)

    expect(VehicleWidget[0].props).toMatchObject({ artworkUri: '', content: { value: '17,500\u00A0₾' } })
  })
})
