import { openDatabaseAsync } from 'expo-sqlite'
import type { SqlConnection } from './SqlConnection'

export const openDeviceDatabase = (): Promise<SqlConnection> => openDatabaseAsync('car-value.db')
