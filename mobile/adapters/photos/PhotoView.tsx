import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

export interface PhotoViewProps {
  uri: string
  /** Read by screen readers. */
  label: string
  /** A thumbnail is cropped to its parent and decoded at that size. Otherwise the whole photo keeps its resolution. */
  isThumbnail?: boolean
  /** Receives the photo's width divided by its height. */
  onLoad?: (aspectRatio: number) => void
  onError?: () => void
}

/** Fills its parent. It skips the disk cache, which would keep a copy of a deleted photo. */
const PhotoView = ({ uri, label, isThumbnail = false, onLoad, onError }: PhotoViewProps): ReactElement => (
  <Image
    source={{ uri }}
    recyclingKey={uri}
    accessibilityLabel={label}
    contentFit={isThumbnail ? 'cover' : 'contain'}
    allowDownscaling={isThumbnail}
    cachePolicy={isThumbnail ? 'memory' : 'none'}
    onLoad={({ source }) => onLoad?.(source.width / source.height)}
    onError={onError}
    style={styles.photo}
  />
)

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' },
})

export default PhotoView
