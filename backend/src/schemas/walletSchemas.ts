import type { RouteConfig } from '@asteasolutions/zod-to-openapi'

export const walletPaths: RouteConfig[] = []
