import { getTitleKind, type AuctionHistory } from '@/domain/auction/auctionHistory'
import { classifyDamage } from '@/domain/auction/damage'
import type { Translate } from '@/lang/i18n'
import { joinCaption } from '@/lang/locale'

export const describeRecordCount = (t: Translate, { records }: AuctionHistory): string =>
  joinCaption(t('auction.recordCount', { count: records.length }), t('auction.incomplete'))

/** A description that is not recognised stays in the auction's own words. */
export const describeDamage = (t: Translate, description: string): string => {
  const damage = classifyDamage(description)
  return damage ? t(`auction.${damage.kind}`) : description
}

/** The auction's own words are kept, because they can carry a further brand such as "flood". */
export const describeTitle = (t: Translate, title: string): string => {
  const kind = getTitleKind(title)
  const kindText = kind && t(`auction.${kind}Title`)
  return kindText && !title.toLowerCase().includes(kindText.toLowerCase()) ? `${kindText} (${title})` : title
}
