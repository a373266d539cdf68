import { useState, type ReactElement } from 'react'
import { Switch } from 'react-native-paper'
import DetailRow from '@/components/DetailRow'
import IconButton from '@/components/IconButton'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { getDownloadBytes } from '@/domain/mapPack/chunks'
import type { PackId, MapPackManifest } from '@/domain/mapPack/manifest'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'
import { formatBytes } from './formatDownload'
import RemovePackDialog from './RemovePackDialog'
import type { MapDownloadModel } from './useMapDownload'

interface PackListProps {
  map: MapDownloadModel
  manifest: MapPackManifest
}

const PackList = ({ map, manifest }: PackListProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const [packIdToRemove, setPackIdToRemove] = useState<PackId | null>(null)

  // The sizes add up to the screen's main figure: what is stored, or what is to be downloaded.
  const describePack = (packId: PackId): string => {
    const { files, sizeBytes } = manifest.packs[packId]
    const isStored = !map.download && (packId === 'base' ? map.installed !== null : map.hasStreetNames)
    return joinCaption(
      formatBytes(locale, isStored ? sizeBytes : getDownloadBytes(files)),
      t(`mapPack.${packId}Contents`),
    )
  }

  const streetNamesControl =
    map.status === 'ready' && map.hasStreetNames && !map.download ? (
      <IconButton
        icon="trash-can-outline"
        label={t('mapPack.removeStreetNames')}
        onPress={() => setPackIdToRemove('streetNames')}
      />
    ) : (
      <Switch
        aria-label={t('mapPack.streetNames')}
        value={map.includesStreetNames}
        disabled={!!map.download || !map.published}
        onValueChange={map.setIncludesStreetNames}
      />
    )

  return (
    <>
      <ListCard>
        <ListRow
          icon="map-outline"
          title={t('mapPack.base')}
          subtitle={describePack('base')}
          trailing={
            map.installed &&
            !map.download && (
              <IconButton
                icon="trash-can-outline"
                label={t('mapPack.removeMap')}
                onPress={() => setPackIdToRemove('base')}
              />
            )
          }
        />
        <ListRow
          icon="sign-direction"
          title={t('mapPack.streetNames')}
          subtitle={describePack('streetNames')}
          trailing={streetNamesControl}
        />
        {map.freeBytes !== null && (
          <DetailRow label={t('mapPack.freeSpace')} value={formatBytes(locale, map.freeBytes)} />
        )}
      </ListCard>
      {packIdToRemove && <RemovePackDialog packId={packIdToRemove} onClose={() => setPackIdToRemove(null)} />}
    </>
  )
}

export default PackList
