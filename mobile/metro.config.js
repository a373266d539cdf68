const { env } = require('node:process')
const createMetroConfig = require('./createMetroConfig')

// Both platforms refuse cleartext HTTP in a release build.
if (env.NODE_ENV === 'production' && !env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${env.EXPO_PUBLIC_API_URL}; expected an https:// URL, see mobile/.env.example`,
  )
}

module.exports = createMetroConfig(__dirname)
