import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

import { checkDatabase } from '@/utils/database'

import { prepareDatabase, withThrowawayDatabase } from '../../dev/databases'

const DATABASE_URL = process.env.DATABASE_URL ?? ''

describe('prepareDatabase', () => {
  it('names DATABASE_URL when no PostgreSQL answers', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
    await once(server, 'listening')

    const preparation = prepareDatabase(`postgres://127.0.0.1:${(server.address() as AddressInfo).port}/example`)

    await expect(preparation.finally(() => server.close())).rejects.toThrow(/unreachable.*DATABASE_URL/)
  })

  it('names DATABASE_URL when the role is unknown', async () => {
    const url = new URL(DATABASE_URL)
    url.username = 'car_value_unknown_role'

    await expect(prepareDatabase(url.href)).rejects.toThrow(/role.*DATABASE_URL/)
  })
})

describe('withThrowawayDatabase', () => {
  it('drops the database afterwards', async () => {
    const throwawayUrl = await withThrowawayDatabase(DATABASE_URL, async (url) => url)

    await expect(checkDatabase(throwawayUrl)).rejects.toThrow('The database does not exist')
  })
})
