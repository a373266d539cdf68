import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { listDueReminders } from '@/domain/deadlines/reminders'
import { listNotices, type Notice } from '@/domain/notices/notice'
import { useNow } from '@/hooks/useNow'
import { useVehicles } from '@/hooks/useVehicles'

/** Everything under the bell, newest first. */
export const useNotices = (): { notices: Notice[]; unreadIds: string[] } => {
  const stores = useStores()
  const { qrNotices, news, readIds } = useStore(stores.notices)
  const cards = useStore(stores.qrCards, (state) => state.cards)
  const deadlines = useStore(stores.deadlines, (state) => state.deadlines)
  const vehicles = useVehicles()
  const now = useNow()

  const notices = useMemo(
    () => listNotices({ vehicles, qrNotices, cards, news, dueReminders: listDueReminders(deadlines, vehicles, now) }),
    [vehicles, qrNotices, cards, news, deadlines, now],
  )
  return { notices, unreadIds: notices.map(({ id }) => id).filter((id) => !readIds.has(id)) }
}
