import type { AxiosRequestConfig } from 'axios'
import { z } from 'zod'
import type { QrCardDetails } from '@/domain/qrCard/qrCard'
import type { ApiClient } from './apiClient'
import type { QrCard } from './generated/types.gen'
import { zQrCard, zQrCardList } from './generated/zod.gen'

const toCardDetails = ({ vehicleId, url, isActive }: QrCard): QrCardDetails => ({
  vehicleId,
  url,
  status: isActive ? 'active' : 'paused',
})

const requestCard = async (apiClient: ApiClient, request: AxiosRequestConfig): Promise<QrCardDetails> =>
  toCardDetails(await apiClient.sendRequest(request, zQrCard))

export const listCards = async (apiClient: ApiClient): Promise<QrCardDetails[]> =>
  (await apiClient.sendRequest({ url: '/qr-cards' }, zQrCardList)).cards.map(toCardDetails)

export const createCard = (apiClient: ApiClient, vehicleId: string): Promise<QrCardDetails> =>
  requestCard(apiClient, { method: 'post', url: '/qr-cards', data: { vehicleId } })

export const setCardActive = (apiClient: ApiClient, vehicleId: string, isActive: boolean): Promise<QrCardDetails> =>
  requestCard(apiClient, { method: 'patch', url: `/qr-cards/${vehicleId}`, data: { isActive } })

export const replaceCard = (apiClient: ApiClient, vehicleId: string): Promise<QrCardDetails> =>
  requestCard(apiClient, { method: 'post', url: `/qr-cards/${vehicleId}/replacement` })

export const deleteCard = async (apiClient: ApiClient, vehicleId: string): Promise<void> => {
  await apiClient.sendRequest({ method: 'delete', url: `/qr-cards/${vehicleId}` }, z.unknown())
}
