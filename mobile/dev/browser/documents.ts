import type { DocumentsDependencies } from '@/runtime/features/documents'

export const createBrowserDocumentsDependencies = (): DocumentsDependencies => ({})
