import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { createDeviceDatePicker } from '@/adapters/datePicker/createDeviceDatePicker'
import { runTestsInTimeZone } from '../support/timeZone'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

runTestsInTimeZone('Asia/Tbilisi')

const LOCAL_MIDNIGHT = new Date('2027-03-01T00:00+04:00')

describe('the date picker', () => {
  it.each([
    ['the local day that is chosen', ({ onValueChange }) => onValueChange({}, LOCAL_MIDNIGHT), '2027-03-01'],
    ['null when it is dismissed', ({ onDismiss }) => onDismiss(), null],
  ])('resolves on Android to %s', async (_title, answerDialog, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android')
    DateTimePickerAndroid.open.mockImplementation(answerDialog)

    expect(await createDeviceDatePicker().selectDate({ value: '2027-01-08' })).toBe(expected)
  })

  it('reports on iOS the local day that is chosen', () => {
    jest.replaceProperty(Platform, 'OS', 'ios')
    const { InlineDatePicker } = createDeviceDatePicker()
    const onChange = jest.fn()
    render(<InlineDatePicker value="2027-01-08" onChange={onChange} />)

    DateTimePicker.mock.lastCall[0].onValueChange({}, LOCAL_MIDNIGHT)

    expect(onChange).toHaveBeenCalledWith('2027-03-01')
  })
})
