import { View } from 'react-native'
import { loadVinTables } from '@/adapters/vinTables/loadVinTables'
import { createFakePermission } from './core'

export const createGarageFakes = () => ({
  loadVinTables,
  barcodeScanner: { permission: createFakePermission(), BarcodeView: (props) => <View testID="camera" {...props} /> },
})
