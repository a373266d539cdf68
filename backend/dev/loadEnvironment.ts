/** Preloaded by the development scripts and by Jest. The environment wins over `.env`, and both over these defaults. */
import { networkInterfaces } from 'node:os'

import { config as loadDotenv } from 'dotenv'

import { DEFAULT_PORT } from '@/config/env.config'

import { findLanAddress } from './findLanAddress'

loadDotenv({ quiet: true })

process.env.DATABASE_URL ||= 'postgres://postgres:postgres@localhost:5432/car_value_dev'
// A QR card's address must open on this computer and on a phone that scans it.
process.env.PUBLIC_BASE_URL ||= `http://${findLanAddress(networkInterfaces())}:${process.env.PORT || DEFAULT_PORT}`
process.env.LOG_LEVEL ||= 'info'
// Every browser preview and browser test shares one InstallId.
process.env.INSTALL_REQUESTS_PER_MINUTE ||= '6000'
