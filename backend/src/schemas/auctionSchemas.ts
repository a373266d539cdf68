import type { RouteConfig } from '@asteasolutions/zod-to-openapi'

export const auctionPaths: RouteConfig[] = []
