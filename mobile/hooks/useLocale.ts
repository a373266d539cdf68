import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { LOCALES, type Locale } from '@/lang/locale'

export const useLocale = (): Locale => LOCALES[useStore(useStores().settings, (state) => state.language)]
