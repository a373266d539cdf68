import { Router } from 'express'

export const createQrPageRoutes = (): Router => Router()
