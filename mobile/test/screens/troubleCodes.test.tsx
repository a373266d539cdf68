import { screen } from '@testing-library/react-native'
import { selectOption, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'

const openCode = async (code) => {
  const context = await renderApp()
  await openScreen('CodeDetail', { code })
  return context
}

describe('startup', () => {
  it('renders Home without loading the catalogue', async () => {
    const { fakes } = await renderApp()

    expect(fakes.loadTroubleCodeCatalog).not.toHaveBeenCalled()
  })
})

describe('Sounds and symptoms', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp()

    await pressButton(/^Symptoms/)

    expect(screen.getByText('Find the cause of that sound')).toBeOnTheScreen()
  })

  it('leads from a search without matches back to the groups', async () => {
    await renderApp({ isSubscribed: true })
    await openScreen('Symptoms')
    await typeText('Knock, smoke, smell…', 'xyzzy')

    await pressButton('Browse by group')

    expect(screen.getByText('What did you notice?')).toBeOnTheScreen()
  })

  it('leads from a symptom to a related code', async () => {
    await renderApp({ isSubscribed: true })

    await pressButton('Symptoms')
    await pressButton(/^Smoke/)
    await pressButton(/Black smoke/)
    await pressButton(/P0172/)

    expect(screen.getByText(/The engine gets more fuel than it can burn/)).toBeOnTheScreen()
  })
})

describe('Code Lookup', () => {
  it('lists a manufacturer code without an urgency', async () => {
    await renderApp()
    await openScreen('CodeLookup')

    await typeText('Code or words', 'P1349')

    expect(screen.getByRole('button', { name: /P1349/ })).not.toHaveTextContent(/Soon/)
  })
})

describe('Code Detail', () => {
  it('advises stopping for an oil pressure code', async () => {
    await openCode('P0524')

    expect(screen.getByText('Stop driving')).toBeOnTheScreen()
  })

  it('says when a meaning may vary by make', async () => {
    await openCode('B0530')

    expect(screen.getByText('The meaning of this code may vary by make.')).toBeOnTheScreen()
  })

  it('shows no causes or urgency for a manufacturer code', async () => {
    await openCode('P1349')

    expect(screen.getByText('Manufacturer’s own code')).toBeOnTheScreen()
    expect(screen.queryByText(/Likely causes|Have it checked soon/)).toBeNull()
  })

  it('switches its language without changing the app’s', async () => {
    const { stores } = await openCode('P0420')

    await selectOption('ქართული')

    expect(screen.getByText('კატალიზატორი ცუდად მუშაობს')).toBeOnTheScreen()
    expect(stores.settings.getState().language).toBe('en')
  })

  it('shares the code in the language on screen', async () => {
    const { fakes } = await openCode('P0420')

    await selectOption('Русский')
    await pressButton('Поделиться')

    expect(fakes.systemActions.shareText).toHaveBeenCalledWith(expect.stringMatching(/^P0420 — Система катализатора/))
  })
})
