import { Router } from 'express'

export const createMapPackRoutes = (): Router => Router()
