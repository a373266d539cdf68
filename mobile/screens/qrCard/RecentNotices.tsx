import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { formatNotice } from '@/lang/formatNotice'
import { getNoticeBadge } from '../notices/getNoticeBadge'
import { useNotices } from '../notices/useNotices'

interface RecentNoticesProps {
  vehicleId: string
}

const RECENT_NOTICE_COUNT = 3

/** The latest notices that passers-by sent about one vehicle. */
const RecentNotices = ({ vehicleId }: RecentNoticesProps): ReactElement | null => {
  const locale = useLocale()
  const now = useNow()
  const { notices } = useNotices()
  const vehicleNotices = notices.filter((notice) => notice.kind === 'qr' && notice.vehicle.id === vehicleId)
  if (vehicleNotices.length === 0) {
    return null
  }

  return (
    <>
      <SectionHeader title={locale.t('qrCard.recentNotices')} />
      <ListCard>
        {vehicleNotices.slice(0, RECENT_NOTICE_COUNT).map((notice) => (
          <ListRow
            key={notice.id}
            {...getNoticeBadge(notice)}
            title={formatNotice(locale, notice).title}
            subtitle={locale.formatRecentTime(notice.occurredAt, now)}
          />
        ))}
      </ListCard>
    </>
  )
}

export default RecentNotices
