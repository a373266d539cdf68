import { Router } from 'express'

export const createWalletRoutes = (): Router => Router()
