import { render, screen } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'
import Sheet from '@/components/overlays/Sheet'
import { RuntimeContext } from '@/context/RuntimeContext'
import { startRuntime } from '../support/startRuntime'

/** Resolves to the inner one of the two views into which Paper splits a modal's surface on iOS. */
const renderSurface = async (isTall) => {
  const { runtime } = await startRuntime()
  render(
    <RuntimeContext value={runtime}>
      <PaperProvider>
        <Sheet title="Make" isVisible isTall={isTall} onClose={jest.fn()} />
      </PaperProvider>
    </RuntimeContext>,
  )
  return screen.findByTestId('modal-surface')
}

describe('Sheet on iOS', () => {
  it('stretches to the full height when it is tall', async () => {
    expect(await renderSurface(true)).toHaveStyle({ flex: 1 })
  })

  it('limits fitted content to the available height', async () => {
    expect(await renderSurface(false)).toHaveStyle({ maxHeight: '100%' })
  })
})
