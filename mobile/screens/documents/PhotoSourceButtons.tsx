import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings'
import { usePermission } from '@/hooks/usePermission'

interface PhotoSourceButtonsProps {
  maxPhotoCount: number
  /** Receives at least one URI. */
  onSelect: (sourceUris: string[]) => Promise<void>
}

const PhotoSourceButtons = ({ maxPhotoCount, onSelect }: PhotoSourceButtonsProps): ReactElement => {
  const { t } = useLocale()
  const { photoPicker } = useDependencies()
  const { runWithAccess } = useAccess()
  const [cameraStatus, requestCamera] = usePermission(photoPicker.cameraPermission)

  const openSettings = useOpenAppSettings()
  const [savePhotos] = useAsyncAction(async (sourceUris: string[]) => {
    if (sourceUris.length > 0) {
      await onSelect(sourceUris)
    }
  })
  const [takePhoto, isTaking] = useAsyncAction(async () => {
    if ((await requestCamera()) === 'granted') {
      await savePhotos(await photoPicker.takePhoto())
    }
  }, 'common.actionFailed')
  const [pickPhotos, isPicking] = useAsyncAction(
    async () => savePhotos(await photoPicker.pickPhotos(maxPhotoCount)),
    'common.actionFailed',
  )

  return (
    <View style={styles.buttons}>
      {cameraStatus === 'denied' ? (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message={t('documents.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      ) : (
        <ActionButton
          label={t('documents.takePhoto')}
          icon="camera-outline"
          isBusy={isTaking}
          isDisabled={isPicking}
          onPress={() => runWithAccess('documents', takePhoto)}
        />
      )}
      <ActionButton
        label={t('documents.pickPhotos')}
        icon="image-outline"
        variant="outlined"
        isBusy={isPicking}
        isDisabled={isTaking}
        onPress={() => runWithAccess('documents', pickPhotos)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
})

export default PhotoSourceButtons
