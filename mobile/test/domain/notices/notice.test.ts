import fc from 'fast-check'
import { listNotices } from '@/domain/notices/notice'

const VEHICLES = [{ id: 'v1' }]

const toQrNotice = (sentAt) => ({ id: sentAt, vehicleId: 'v1', reason: 'alarm', sentAt })

describe('listNotices', () => {
  it('lists every source, newest first', () => {
    const instants = fc.array(fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()))
    fc.assert(
      fc.property(instants, instants, instants, (sentTimes, fireTimes, publicationTimes) => {
        const notices = listNotices({
          vehicles: VEHICLES,
          qrNotices: sentTimes.map(toQrNotice),
          dueReminders: fireTimes.map((fireAt) => ({ fireAt })),
          news: publicationTimes.map((publishedAt) => ({ publishedAt })),
        })

        const expectedTimes = [...sentTimes, ...fireTimes, ...publicationTimes].sort().reverse()
        expect(notices.map(({ occurredAt }) => occurredAt)).toEqual(expectedTimes)
      }),
    )
  })

  it('omits the notices and the card of a deleted vehicle', () => {
    const updatedAt = '2027-01-08T08:00:00.000Z'
    const cards = [{ vehicleId: 'v1', status: 'unlinked', updatedAt }]

    expect(listNotices({ vehicles: [], qrNotices: [toQrNotice(updatedAt)], cards })).toEqual([])
  })
})
