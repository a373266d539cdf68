import { createAuctionStore, type AuctionStore } from '@/stores/auctionStore'
import { createCustomsStore, type CustomsStore } from '@/stores/customsStore'
import { createPriceIndexStore, type PriceIndexStore } from '@/stores/priceIndexStore'
import { createWalletStore, type WalletStore } from '@/stores/walletStore'
import type { Feature } from '../Feature'

export interface ImportCostsStores {
  customs: CustomsStore
  wallet: WalletStore
  priceIndex: PriceIndexStore
  auction: AuctionStore
}

export const importCostsFeature: Feature<ImportCostsStores> = {
  createStores: (dependencies) => ({
    customs: createCustomsStore(dependencies),
    wallet: createWalletStore(dependencies),
    priceIndex: createPriceIndexStore(dependencies),
    auction: createAuctionStore(dependencies),
  }),

  loadStores: ({ customs, wallet, priceIndex, auction }) =>
    Promise.all([
      customs.getState().loadEstimates(),
      wallet.getState().loadAssumptions(),
      priceIndex.getState().loadCachedIndex(),
      auction.getState().loadHistories(),
    ]),
}
