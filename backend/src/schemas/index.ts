import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi'
import { stringify } from 'yaml'

import { healthPaths } from '@/schemas/healthSchemas'
import { listingPaths } from '@/schemas/listingSchemas'
import { valuationPaths } from '@/schemas/valuationSchemas'
import { mapPackPaths } from '@/schemas/mapPackSchemas'
import { qrPagePaths } from '@/schemas/qrPageSchemas'
import { qrCardPaths } from '@/schemas/qrCardSchemas'
import { noticePaths } from '@/schemas/noticeSchemas'
import { auctionPaths } from '@/schemas/auctionSchemas'
import { priceIndexPaths } from '@/schemas/priceIndexSchemas'
import { walletPaths } from '@/schemas/walletSchemas'

const resourcePaths = [
  healthPaths,
  listingPaths,
  valuationPaths,
  mapPackPaths,
  qrPagePaths,
  qrCardPaths,
  noticePaths,
  auctionPaths,
  priceIndexPaths,
  walletPaths,
]

export const generateOpenApiYaml = (): string => {
  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'installId', {
    type: 'http',
    scheme: 'bearer',
    description: 'The InstallId: a random UUID that the app generates on first launch.',
  })
  resourcePaths.flat().forEach((path) => registry.registerPath(path))

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Car Value Navigator API', version: '1.0.0' },
    security: [{ installId: [] }],
  })
  const header = '# Generated from src/schemas by `npm run generate:openapi`. Do not edit.\n'
  return header + stringify(document, { aliasDuplicateObjects: false })
}
