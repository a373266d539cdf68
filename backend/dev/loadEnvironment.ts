/** Preloaded by the development scripts and by Jest. The environment wins over `.env`, and both over these defaults. */
import { config as loadDotenv } from 'dotenv'

loadDotenv({ quiet: true })

process.env.DATABASE_URL ||= 'postgres://postgres:postgres@localhost:5432/car_value_dev'
process.env.LOG_LEVEL ||= 'info'
// Every browser preview and browser test shares one InstallId.
process.env.INSTALL_REQUESTS_PER_MINUTE ||= '6000'
