import { randomUUID } from 'node:crypto'
import { createStore } from 'zustand'
import { cacheSuccess } from '@/utils/cacheSuccess'
import { serveValuation } from '../support/samples'
import { createFakeServer } from './createFakeServer'
import { createSqlJsConnection } from './createSqlJsConnection'

export const TEST_NOW = new Date('2027-01-08T09:12:00')

export const createMemoryStorage = () => {
  const items = new Map()
  return { getItem: async (key) => items.get(key) ?? null, setItem: async (key, value) => void items.set(key, value) }
}

export const createFakePermission = (initialStatus = 'undetermined') => {
  const permission = {
    status: initialStatus,
    getStatus: async () => permission.status,
    requestAccess: async () => {
      permission.status = permission.status === 'denied' ? 'denied' : 'granted'
      return permission.status
    },
  }
  return permission
}

const createFakeBilling = () => {
  const subscription = createStore(() => null)
  return {
    setSubscription: (value) => subscription.setState(value, true),
    getPlans: jest.fn(async () => [
      { plan: 'monthly', price: 10, displayPrice: '10 ₾', trialDayCount: null },
      { plan: 'yearly', price: 60, displayPrice: '60 ₾', trialDayCount: 7 },
    ]),
    purchasePlan: jest.fn(async (plan) => {
      subscription.setState({ plan, expiresAt: null }, true)
      return 'purchased'
    }),
    restorePurchases: jest.fn(async () => subscription.getState()),
    getEntitlement: jest.fn(async () => subscription.getState()),
    subscribeToPurchases: subscription.subscribe,
    openSubscriptionManagement: jest.fn(async () => undefined),
  }
}

/** The core dependencies, each with the setters that a test needs, and the `server` behind `httpConfig`. */
export const createCoreFakes = () => {
  const now = createStore(() => TEST_NOW)
  const isOnline = createStore(() => true)
  const isForeground = createStore(() => true)
  const server = createFakeServer()
  serveValuation(server)

  return {
    server,
    httpConfig: { baseURL: 'http://localhost', adapter: server.adapter },
    appVersion: '1.0.0',
    deviceLanguageCodes: ['en'],
    createId: randomUUID,
    openSqlConnection: cacheSuccess(createSqlJsConnection),
    preferenceStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    billing: createFakeBilling(),
    clock: {
      getNow: now.getState,
      subscribeToTicks: now.subscribe,
      setNow: (date) => now.setState(new Date(date), true),
    },
    connectivity: { isOnline: isOnline.getState, subscribeToChanges: isOnline.subscribe, setOnline: isOnline.setState },
    appLifecycle: {
      isForeground: isForeground.getState,
      subscribeToChanges: isForeground.subscribe,
      setForeground: isForeground.setState,
    },
    systemActions: {
      openUrl: jest.fn(async () => undefined),
      openAppSettings: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
  }
}
