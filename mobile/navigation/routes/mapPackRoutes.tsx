import MapDownloadScreen from '@/screens/mapPack/MapDownloadScreen'
import { RootStack } from '../RootStack'

export type MapPackRouteParams = { MapDownload: undefined }

export const mapPackRoutes = <RootStack.Screen name="MapDownload" component={MapDownloadScreen} />
