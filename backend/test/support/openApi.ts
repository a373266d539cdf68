import { readFileSync } from 'node:fs'
import path from 'node:path'

import Ajv from 'ajv/dist/2020'
import addFormats from 'ajv-formats'
import type { Response } from 'supertest'
import { parse } from 'yaml'

export const openApiYaml = readFileSync(path.join(__dirname, '../../openapi.yaml'), 'utf8')

const forbidUndocumentedProperties = (_key: unknown, value: unknown) =>
  typeof value === 'object' && value !== null && 'properties' in value
    ? { ...value, additionalProperties: false }
    : value

const document = parse(openApiYaml, forbidUndocumentedProperties)
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi.yaml')

/** Throws unless openapi.yaml documents the response's status and body for the route. */
export const assertDocumentedResponse = (method: string, route: string, response: Response) => {
  const description = document.paths[route]?.[method]?.responses[response.status]
  if (!description) {
    throw new Error(`openapi.yaml has no response ${response.status} for ${method} ${route}`)
  }
  const schema = description.content?.['application/json']?.schema
  if (schema && !ajv.validate(`openapi.yaml${schema.$ref}`, response.body)) {
    throw new Error(`The response of ${method} ${route} differs from openapi.yaml: ${ajv.errorsText()}`)
  }
}
