import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { drawDocumentPhoto } from '../support/drawDocumentPhoto'
import { startWithCard } from '../support/qrCards'

const HUES_BY_TYPE = { registration: 210, licence: 340, insurance: 140, inspection: 40 }

const openEmptyList = async (app: AppDriver, camera = 'undetermined') => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, controls: { permissions: { camera } } })
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
}

/** The last document's photo is missing. */
const openFilledList = async (app: AppDriver) => {
  await startWithCard(app)
  for (const [type, hue] of Object.entries(HUES_BY_TYPE)) {
    await app.page.evaluate(
      (values) => testHandle.runtime.stores.documents.getState().addDocuments(...values),
      [app.vehicleIds[0], type, [await drawDocumentPhoto(app.page, hue)]],
    )
  }
  await app.page.evaluate(async () => {
    const { documents, loadDocuments } = testHandle.runtime.stores.documents.getState()
    await testHandle.runtime.dependencies.documentPhotos.deletePhoto(documents.at(-1).photoPath)
    await loadDocuments()
  })
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
}

defineScene('documents-empty', (app) => openEmptyList(app))

defineScene('documents', openFilledList)

defineScene('documents-read-only', async (app) => {
  await openFilledList(app)
  await app.setControls('billing', { subscription: 'expired' })
})

defineScene('documents-add', async (app, t) => {
  await openEmptyList(app)
  await app.pressButton(t('documents.add'))
})

defineScene('documents-camera-denied', async (app, t) => {
  await openEmptyList(app, 'denied')
  await app.pressButton(t('documents.add'))
})

defineScene('documents-photo', async (app, t) => {
  await openFilledList(app)
  await app.pressButton(t('documents.licence'))
})

defineScene('documents-photo-missing', async (app, t) => {
  await openFilledList(app)
  await app.pressButton(t('documents.missing'))
})

defineScene('documents-delete-vehicle', async (app, t) => {
  await openFilledList(app)
  await app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[0] })
  await app.pressButton(t('garage.deleteVehicle'))
})
