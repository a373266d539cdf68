import { Router } from 'express'

import * as qrCardController from '@/controllers/qrCardController'
import type { Dependencies } from '@/dependencies'

export const createQrCardRoutes = (dependencies: Dependencies): Router =>
  Router()
    .get('/qr-cards', qrCardController.listQrCards(dependencies))
    .post('/qr-cards', qrCardController.createQrCard(dependencies))
    .patch('/qr-cards/:vehicleId', qrCardController.updateQrCard(dependencies))
    .post('/qr-cards/:vehicleId/replacement', qrCardController.replaceQrCard(dependencies))
    .delete('/qr-cards/:vehicleId', qrCardController.deleteQrCard(dependencies))
