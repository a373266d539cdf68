import { fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import Sheet from '@/components/overlays/Sheet'
import { actAndFlush, pressButton, renderComponent } from '../support/renderApp'

const ClosableSheet = () => {
  const [isVisible, setIsVisible] = useState(true)
  return <Sheet title="Make" isVisible={isVisible} onClose={() => setIsVisible(false)} />
}

const querySheet = () => screen.queryByRole('heading', { name: 'Make' })

const dragSheet = (translationY, velocityY) =>
  actAndFlush(() => fireGestureHandler(getByGestureTestId('sheetDrag'), [{ translationY, velocityY }]))

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

describe('Sheet', () => {
  it('closes by its button', async () => {
    await renderComponent(<ClosableSheet />)

    await pressButton('Close')

    expect(querySheet()).toBeNull()
  })

  it('closes by a tap on the backdrop', async () => {
    await renderComponent(<ClosableSheet />)

    await actAndFlush(() => fireEvent.press(screen.getByTestId('backdrop')))

    expect(querySheet()).toBeNull()
  })

  it("closes by Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await renderComponent(<ClosableSheet />)

    await actAndFlush(addListener.mock.lastCall[1])

    expect(querySheet()).toBeNull()
  })

  it.each([
    ['a long drag', 150, 0],
    ['a fast drag', 30, 900],
  ])('closes after %s', async (_name, translationY, velocityY) => {
    await renderComponent(<ClosableSheet />)

    await dragSheet(translationY, velocityY)

    expect(querySheet()).toBeNull()
  })

  it('stays open after a short, slow drag', async () => {
    await renderComponent(<ClosableSheet />)

    await dragSheet(30, 100)

    expect(querySheet()).toBeOnTheScreen()
  })

  it('unmounts its content after the closing animation', async () => {
    await renderComponent(<ClosableSheet />)
    await pressButton('Close')

    await actAndFlush(() => jest.advanceTimersByTime(500))

    expect(screen.queryByText('Make', { includeHiddenElements: true })).toBeNull()
  })
})
