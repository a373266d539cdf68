import { Router } from 'express'

import * as noticeController from '@/controllers/noticeController'
import type { Dependencies } from '@/dependencies'

export const createNoticeRoutes = (dependencies: Dependencies): Router =>
  Router().get('/notices', noticeController.getNotices(dependencies))
