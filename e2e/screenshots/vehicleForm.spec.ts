import type { AppDriver, StartOptions } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { expect } from '../support/fixtures'

const openForm = async (app: AppDriver, options?: StartOptions) => {
  await app.startApp(options)
  await app.openScreen('VehicleForm')
}

const decodeIdentifier = async (app: AppDriver, identifier: string) => {
  await openForm(app)
  await app.getField('VIN or frame number').fill(identifier)
  await app.pressButton('Decode')
}

defineScene('vehicle-form', (app) => openForm(app))

defineScene('vehicle-form-decoded', async (app, t) => {
  await decodeIdentifier(app, 'JTDKN3DU0E1000000')
  await app.getField(t('vehicle.mileage')).fill('162 000')
})

defineScene('vehicle-form-model-candidates', async (app) => {
  await decodeIdentifier(app, 'ZRR80-0123456')
  await app.selectOption('Voxy')
})

defineScene('vehicle-form-edit', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await app.openScreen('VehicleForm', { vehicleId: app.vehicleIds[0] })
})

defineScene('vehicle-form-errors', async (app, t) => {
  await openForm(app)
  await app.getField(t('vehicleForm.identifier')).fill('JTDKN3DUOE1000000')
  await app.selectOption(t('vehicleForm.enterDetails'))
  await app.pressButton(t('vehicleForm.save'))
  // A toast keeps the language that it was shown in.
  const toast = app.page.getByText('Check before saving')
  await expect(toast).toBeInViewport()
  await expect(toast).not.toBeInViewport()
})

defineScene('vehicle-form-make-picker', async (app, t) => {
  await openForm(app)
  await app.selectOption(t('vehicleForm.enterDetails'))
  await app.pressButton(t('vehicle.make'))
})

defineScene('vehicle-form-scanner', async (app, t) => {
  await openForm(app)
  await app.pressButton(t('vehicleForm.scanBarcode'))
})

defineScene('vehicle-form-camera-denied', async (app, t) => {
  await openForm(app, { controls: { permissions: { camera: 'denied' } } })
  await app.pressButton(t('vehicleForm.scanBarcode'))
})
