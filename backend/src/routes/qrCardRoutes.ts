import { Router } from 'express'

export const createQrCardRoutes = (): Router => Router()
