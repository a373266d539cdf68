import DocumentScreen from '@/screens/documents/DocumentScreen'
import DocumentsScreen from '@/screens/documents/DocumentsScreen'
import { RootStack } from '../RootStack'

export type DocumentsRouteParams = {
  Documents: { vehicleId: string }
  Document: { vehicleId: string; documentId: string }
}

export const documentsRoutes = (
  <>
    <RootStack.Screen name="Documents" component={DocumentsScreen} />
    {/* The swipe that goes back on iOS would take over the panning of a zoomed photo. */}
    <RootStack.Screen name="Document" component={DocumentScreen} options={{ fullScreenGestureEnabled: false }} />
  </>
)
