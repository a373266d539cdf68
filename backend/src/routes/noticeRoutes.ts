import { Router } from 'express'

export const createNoticeRoutes = (): Router => Router()
