import { z } from 'zod'
import { createDatabase } from '@/database/Database'
import { createSqlJsConnection } from '../fakes/createSqlJsConnection'

const FIRST_MIGRATION = { version: 1, sql: 'CREATE TABLE notes (text TEXT);' }

let connection
const openDatabase = (...migrations) => createDatabase(async () => connection, migrations, jest.fn())
const listNotes = (database) => database.selectRows(z.unknown(), 'SELECT * FROM notes')

beforeEach(async () => {
  connection = await createSqlJsConnection()
  await openDatabase(FIRST_MIGRATION).runStatement('INSERT INTO notes VALUES (?)', ['first'])
})

describe('migrations', () => {
  it('applies only those newer than the stored version', async () => {
    const database = openDatabase(FIRST_MIGRATION, { version: 2, sql: 'ALTER TABLE notes ADD rank DEFAULT 1;' })

    expect(await listNotes(database)).toEqual([{ text: 'first', rank: 1 }])
  })

  it('rolls back a migration that fails halfway', async () => {
    await expect(
      listNotes(openDatabase(FIRST_MIGRATION, { version: 2, sql: 'DELETE FROM notes; INVALID;' })),
    ).rejects.toThrow('syntax error')

    expect(await listNotes(openDatabase(FIRST_MIGRATION))).toEqual([{ text: 'first' }])
  })

  it('refuses a database from a later release', async () => {
    await connection.execAsync('PRAGMA user_version = 9')

    await expect(listNotes(openDatabase(FIRST_MIGRATION))).rejects.toThrow('user_version 9; expected at most 1')
  })
})

describe('runTransaction', () => {
  it('does not roll back the statement of a concurrent caller', async () => {
    const database = openDatabase(FIRST_MIGRATION)

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.runStatement('DELETE FROM notes')
        throw new Error('Aborted by the test')
      }),
      database.runStatement('INSERT INTO notes VALUES (?)', ['second']),
    ])

    expect(await listNotes(database)).toEqual([{ text: 'first' }, { text: 'second' }])
  })
})
