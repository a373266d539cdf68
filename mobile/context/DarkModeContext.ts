import { createContext } from 'react'

/** Overrides the phone's colour scheme, for a screen that has its own day and night mode. */
export const DarkModeContext = createContext<boolean | null>(null)
