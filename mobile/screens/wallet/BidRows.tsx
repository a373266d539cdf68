import type { ReactElement } from 'react'
import DetailRow from '@/components/DetailRow'
import type { AuctionVariant } from '@/domain/wallet/importPlan'
import { useLocale } from '@/hooks/useLocale'
import { formatUsd } from '@/lang/formatMoney'

interface BidRowsProps {
  variant: AuctionVariant
  highestBidUsd: number
}

const BidRows = ({ variant: { typicalBidUsd, localMedianGel }, highestBidUsd }: BidRowsProps): ReactElement => {
  const locale = useLocale()
  const { t, formatGel } = locale
  return (
    <>
      {typicalBidUsd !== null && <DetailRow label={t('wallet.typicalBid')} value={formatUsd(locale, typicalBidUsd)} />}
      <DetailRow label={t('wallet.highestBid')} value={formatUsd(locale, highestBidUsd)} />
      {localMedianGel !== null && <DetailRow label={t('wallet.localMedian')} value={formatGel(localMedianGel)} />}
    </>
  )
}

export default BidRows
