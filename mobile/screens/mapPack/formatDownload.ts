import type { Locale } from '@/lang/locale'
import type { MapDownload } from '@/stores/mapPack/downloadSlice'

const BYTES_PER_MEGABYTE = 1e6
const BYTES_PER_GIGABYTE = 1e9
const MIN_SHOWN_MEGABYTES = 0.1

/** Uses decimal units, as the storage settings of iOS and Android do. */
export const formatBytes = ({ t, formatQuantity }: Locale, byteCount: number): string => {
  if (byteCount >= BYTES_PER_GIGABYTE) {
    return formatQuantity(byteCount / BYTES_PER_GIGABYTE, t('mapPack.gigabytes'), 1)
  }
  const megabytes = byteCount && Math.max(MIN_SHOWN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE)
  return formatQuantity(megabytes, t('mapPack.megabytes'), megabytes < 10 ? 1 : 0)
}

export const getDownloadPercent = ({ receivedBytes, totalBytes }: MapDownload): number =>
  Math.floor((100 * receivedBytes) / Math.max(1, totalBytes))
