import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { deviceAppLifecycle } from '@/adapters/appLifecycle/deviceAppLifecycle'
import type { Billing } from '@/adapters/billing/Billing'
import { systemClock } from '@/adapters/clock/systemClock'
import { createDeviceConnectivity } from '@/adapters/connectivity/createDeviceConnectivity'
import { openDeviceDatabase } from '@/adapters/sqlite/openDeviceDatabase'
import { deviceSecureStorage } from '@/adapters/storage/deviceSecureStorage'
import { deviceSystemActions } from '@/adapters/system/deviceSystemActions'
import type { CoreDependencies } from '../features/core'

export const createCoreDependencies = (apiUrl: string, billing: Billing): CoreDependencies => ({
  appVersion: Constants.expoConfig?.version ?? '',
  httpConfig: { baseURL: apiUrl },
  deviceLanguageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  createId: randomUUID,
  openSqlConnection: openDeviceDatabase,
  preferenceStorage: AsyncStorage,
  secureStorage: deviceSecureStorage,
  appLifecycle: deviceAppLifecycle,
  billing,
  clock: systemClock,
  connectivity: createDeviceConnectivity(),
  systemActions: deviceSystemActions,
})
