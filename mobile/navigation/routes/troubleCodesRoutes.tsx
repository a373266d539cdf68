import CodeDetailScreen from '@/screens/troubleCodes/CodeDetailScreen'
import { RootStack } from '../RootStack'

export type TroubleCodesRouteParams = {
  CodeDetail: { code: string }
}

export const troubleCodesRoutes = (
  <>
    <RootStack.Screen name="CodeDetail" component={CodeDetailScreen} />
  </>
)
