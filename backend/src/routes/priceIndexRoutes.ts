import { Router } from 'express'

export const createPriceIndexRoutes = (): Router => Router()
