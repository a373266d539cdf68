import { Router } from 'express'

export const createAuctionRoutes = (): Router => Router()
