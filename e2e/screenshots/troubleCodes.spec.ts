import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'

const openScreen = async (app: AppDriver, name: string, params?: object) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen(name, params)
}

const searchScreen = async (app: AppDriver, name: string, query: string) => {
  await openScreen(app, name)
  await app.page.getByRole('searchbox').fill(query)
}

defineScene('code-lookup', (app) => openScreen(app, 'CodeLookup'))

defineScene('code-lookup-results', (app) => searchScreen(app, 'CodeLookup', 'P0A8'))

defineScene('code-lookup-empty', (app) => searchScreen(app, 'CodeLookup', 'P9'))

defineScene('code-detail', (app) => openScreen(app, 'CodeDetail', { code: 'P0420' }))

defineScene('code-detail-causes', async (app, t) => {
  await openScreen(app, 'CodeDetail', { code: 'P0420' })
  await app.getText(t('troubleCodes.disclaimer')).scrollIntoViewIfNeeded()
})

defineScene('code-detail-stop', (app) => openScreen(app, 'CodeDetail', { code: 'P0524' }))

defineScene('code-detail-unconfirmed', (app) => openScreen(app, 'CodeDetail', { code: 'B0530' }))

defineScene('code-detail-manufacturer', (app) => openScreen(app, 'CodeDetail', { code: 'P1349' }))

defineScene('symptoms', (app) => openScreen(app, 'Symptoms'))

defineScene('symptoms-empty', (app) => searchScreen(app, 'Symptoms', 'xyzzy'))

defineScene('symptom-group', (app) => openScreen(app, 'SymptomGroup', { group: 'smoke' }))

defineScene('symptom-detail', async (app) => {
  await openScreen(app, 'SymptomGroup', { group: 'sounds' })
  await app.pressButton(/Deep knocking/)
})
