import { createContext, type RefObject } from 'react'

/** The action that the Paywall interrupted. It runs once the subscription is active. */
export const PaywallContext = createContext<RefObject<(() => void) | null>>({ current: null })
