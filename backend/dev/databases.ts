import { execFile } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import path from 'node:path'
import { promisify } from 'node:util'

import { escapeIdentifier } from 'pg'

import { withConnection } from '@/utils/database'
import { getErrorCode, OperatorError } from '@/utils/errors'

const MAINTENANCE_DATABASE = 'postgres'
const INSUFFICIENT_PRIVILEGE = '42501'

export const BACKEND_DIRECTORY = path.join(__dirname, '..')

const parseDatabaseUrl = (databaseUrl: string): URL => {
  if (!URL.canParse(databaseUrl)) {
    throw new OperatorError('DATABASE_URL is not a valid URL; expected postgres://user:password@host:port/database')
  }
  return new URL(databaseUrl)
}

const getDatabaseName = (databaseUrl: string): string => {
  const name = decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1))
  if (!name) {
    throw new OperatorError('DATABASE_URL names no database; append one, such as /car_value_dev')
  }
  return name
}

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = parseDatabaseUrl(databaseUrl)
  url.pathname = `/${name}`
  return url.href
}

export const createDatabaseIfMissing = (databaseUrl: string): Promise<void> =>
  withConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    const name = getDatabaseName(databaseUrl)
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name])
    if (rowCount === 1) {
      return
    }
    try {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
    } catch (error) {
      if (getErrorCode(error) === INSUFFICIENT_PRIVILEGE) {
        throw new OperatorError(`The role in DATABASE_URL lacks the CREATEDB right, so it cannot create "${name}".`)
      }
      throw error
    }
  })

/** Creates the database if it is missing and applies the migrations. */
export const prepareDatabase = async (databaseUrl: string): Promise<void> => {
  await createDatabaseIfMissing(databaseUrl)
  // Through its command line, because node-pg-migrate is an ES module that Jest cannot load.
  await promisify(execFile)(process.execPath, [require.resolve('node-pg-migrate/bin/node-pg-migrate'), 'up'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  })
}

/** Returns the address of a uniquely named database on the same server. Nothing is created. */
export const generateThrowawayUrl = (databaseUrl: string): string =>
  replaceDatabaseName(databaseUrl, `car_value_tmp_${randomBytes(6).toString('hex')}`)

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
  await withConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  )
}

/** Runs `action` with a new, migrated database on the server of `databaseUrl`, then drops that database. */
export const withThrowawayDatabase = async <Result>(
  databaseUrl: string,
  action: (throwawayUrl: string) => Promise<Result>,
): Promise<Result> => {
  const throwawayUrl = generateThrowawayUrl(databaseUrl)
  try {
    await prepareDatabase(throwawayUrl)
    return await action(throwawayUrl)
  } finally {
    await dropDatabase(throwawayUrl)
  }
}
