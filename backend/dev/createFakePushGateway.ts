import type { PushGateway, PushNotice } from '@/push/PushGateway'

export interface FakePushGateway extends PushGateway {
  /** Every attempted delivery, failed ones included. */
  deliveries: PushNotice[]
  /** A delivery to one of these push tokens rejects. */
  failingTokens: Set<string>
}

/** Records deliveries in memory and fails them on demand. The others reach `gateway`. */
export const createFakePushGateway = (gateway: PushGateway): FakePushGateway => {
  const deliveries: PushNotice[] = []
  const failingTokens = new Set<string>()
  return {
    ...gateway,
    deliveries,
    failingTokens,
    deliverNotice: async (notice) => {
      deliveries.push(notice)
      if (failingTokens.has(notice.pushToken)) {
        throw new Error('pushToken is in failingTokens')
      }
      await gateway.deliverNotice(notice)
    },
  }
}
