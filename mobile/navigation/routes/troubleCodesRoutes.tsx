import type { Symptom, SymptomGroup } from '@/domain/symptoms/symptom'
import SymptomDetailScreen from '@/screens/symptoms/SymptomDetailScreen'
import SymptomGroupScreen from '@/screens/symptoms/SymptomGroupScreen'
import SymptomsScreen from '@/screens/symptoms/SymptomsScreen'
import CodeDetailScreen from '@/screens/troubleCodes/CodeDetailScreen'
import CodeLookupScreen from '@/screens/troubleCodes/CodeLookupScreen'
import { RootStack } from '../RootStack'

export type TroubleCodesRouteParams = {
  CodeLookup: undefined
  CodeDetail: { code: string }
  Symptoms: undefined
  SymptomGroup: { group: SymptomGroup }
  SymptomDetail: { symptom: Symptom }
}

export const troubleCodesRoutes = (
  <>
    <RootStack.Screen name="CodeLookup" component={CodeLookupScreen} />
    <RootStack.Screen name="CodeDetail" component={CodeDetailScreen} />
    <RootStack.Screen name="Symptoms" component={SymptomsScreen} />
    <RootStack.Screen name="SymptomGroup" component={SymptomGroupScreen} />
    <RootStack.Screen name="SymptomDetail" component={SymptomDetailScreen} />
  </>
)
