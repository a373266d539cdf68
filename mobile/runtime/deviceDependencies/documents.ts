import type { DocumentsDependencies } from '../features/documents'

export const createDocumentsDependencies = (): DocumentsDependencies => ({})
