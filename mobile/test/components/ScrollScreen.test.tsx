import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView, Text } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { renderComponent } from '../support/renderApp'

jest.mock('@/components/layout/AppBar', () => () => null)
jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 })

describe('ScrollScreen with the keyboard open', () => {
  it('raises the footer without the space for the home bar', async () => {
    await renderComponent(<ScrollScreen title="Form" footer={<Text>Save</Text>} />)

    const stickyView = screen.UNSAFE_getAllByType(KeyboardStickyView).find(({ props }) => props.offset)
    expect(stickyView.props.offset).toEqual({ opened: 34 })
  })

  it('keeps the caret above the raised footer', async () => {
    await renderComponent(<ScrollScreen title="Form" footer={<Text>Save</Text>} />)

    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 108 } } })

    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBe(130)
  })
})
