import express, { Router } from 'express'

import * as qrPageController from '@/controllers/qrPageController'
import type { Dependencies } from '@/dependencies'

const MAX_FORM_SIZE = '1kb'
/** Relative to the working directory, like `.env` and the migrations. */
const FONT_DIRECTORY = 'public/fonts'

/** Everything under this path answers with a page, errors included. */
export const QR_PAGE_PATH = '/qr/:token'

export const createQrPageRoutes = (dependencies: Dependencies): Router =>
  Router()
    .use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    // A browser that restores a refused form's tab requests the form's target with GET.
    .get(`${QR_PAGE_PATH}{/notice}`, qrPageController.getNoticeForm(dependencies))
    .post(
      `${QR_PAGE_PATH}/notice`,
      express.urlencoded({ limit: MAX_FORM_SIZE }),
      qrPageController.sendNotice(dependencies),
    )
    .get(`${QR_PAGE_PATH}/sent`, qrPageController.getNoticeConfirmation)
