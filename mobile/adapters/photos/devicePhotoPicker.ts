import * as ImagePicker from 'expo-image-picker'
import { createExpoPermission } from '../permissions/createExpoPermission'
import type { PhotoPicker } from './PhotoPicker'

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 }

const listUris = ({ assets }: ImagePicker.ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? []

export const devicePhotoPicker: PhotoPicker = {
  cameraPermission: createExpoPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  takePhoto: async () => listUris(await ImagePicker.launchCameraAsync(OPTIONS)),

  pickPhotos: async (maxCount) =>
    listUris(
      await ImagePicker.launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    ),
}
