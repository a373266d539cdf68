import { listChangedCards } from '@/domain/qrCard/qrCard'

const CARD = { vehicleId: 'v1', url: 'https://api.example.com/qr/old', status: 'active' }

describe('listChangedCards', () => {
  it('omits a card that matches the server', () => {
    expect(listChangedCards([CARD], [CARD])).toEqual([])
  })

  it('takes the address of a replacement whose response was lost', () => {
    const replacement = { ...CARD, url: 'https://api.example.com/qr/new' }

    expect(listChangedCards([CARD], [replacement])).toEqual([replacement])
  })

  it('unlinks a card that the server does not list', () => {
    expect(listChangedCards([CARD], [])).toEqual([{ ...CARD, status: 'unlinked' }])
  })

  it('unlinks a card only once', () => {
    expect(listChangedCards([{ ...CARD, status: 'unlinked' }], [])).toEqual([])
  })
})
