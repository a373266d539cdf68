import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi'
import { stringify } from 'yaml'

import { healthPaths } from '@/schemas/healthSchemas'
import { listingPaths } from '@/schemas/listingSchemas'
import { valuationPaths } from '@/schemas/valuationSchemas'

const resourcePaths = [healthPaths, listingPaths, valuationPaths]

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
