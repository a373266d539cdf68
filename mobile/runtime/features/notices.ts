import type { Feature } from '../Feature'

export type NoticesDependencies = object

export type NoticesStores = object

export const noticesFeature: Feature<NoticesStores> = { createStores: () => ({}) }
