import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { apiErrorSchema, describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'

export const qrCardKeySchema = z.object({ vehicleId: z.uuid().describe("The app's random id of the vehicle.") })
export const qrCardUpdateSchema = z.object({ isActive: z.boolean() })

const qrCardSchema = z
  .object({
    ...qrCardKeySchema.shape,
    url: z.string().describe('The address that the QR code holds.'),
    isActive: z.boolean(),
  })
  .meta({ id: 'QrCard' })

const qrCardListSchema = z.object({ cards: z.array(qrCardSchema) }).meta({ id: 'QrCardList' })

export type QrCard = z.infer<typeof qrCardSchema>
export type QrCardList = z.infer<typeof qrCardListSchema>

const cardResponse = describeJsonResponse('The card.', qrCardSchema)
const cardErrorResponses = {
  404: describeJsonResponse('This install has no card for the vehicle.', apiErrorSchema),
  ...errorResponses,
}

export const qrCardPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/qr-cards',
    operationId: 'listQrCards',
    summary: "Lists this install's cards",
    responses: { 200: describeJsonResponse('The cards.', qrCardListSchema), ...errorResponses },
  },
  {
    method: 'post',
    path: '/qr-cards',
    operationId: 'createQrCard',
    summary: 'Creates a card, or returns the one that this install has for the vehicle',
    request: { body: { required: true, content: { 'application/json': { schema: qrCardKeySchema } } } },
    responses: { 200: cardResponse, ...errorResponses },
  },
  {
    method: 'patch',
    path: '/qr-cards/{vehicleId}',
    operationId: 'updateQrCard',
    summary: 'Pauses or resumes a card',
    request: {
      params: qrCardKeySchema,
      body: { required: true, content: { 'application/json': { schema: qrCardUpdateSchema } } },
    },
    responses: { 200: cardResponse, ...cardErrorResponses },
  },
  {
    method: 'post',
    path: '/qr-cards/{vehicleId}/replacement',
    operationId: 'replaceQrCard',
    summary: 'Gives a card a new address and activates it. The old address stops working',
    request: { params: qrCardKeySchema },
    responses: { 200: cardResponse, ...cardErrorResponses },
  },
  {
    method: 'delete',
    path: '/qr-cards/{vehicleId}',
    operationId: 'deleteQrCard',
    summary: 'Deletes a card and its notices',
    request: { params: qrCardKeySchema },
    responses: { 204: { description: 'The card is deleted.' }, ...cardErrorResponses },
  },
]
