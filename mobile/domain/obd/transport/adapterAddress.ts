import { z } from 'zod'

const portSchema = z.int().min(1).max(65_535)

const wifiAddressSchema = z.object({ transport: z.literal('wifi'), host: z.ipv4(), port: portSchema })
const bleAddressSchema = z.object({ transport: z.literal('ble'), deviceId: z.string(), name: z.string() })
export const adapterAddressSchema = z.discriminatedUnion('transport', [wifiAddressSchema, bleAddressSchema])

export type WifiAddress = z.infer<typeof wifiAddressSchema>
export type BleAddress = z.infer<typeof bleAddressSchema>
export type AdapterAddress = WifiAddress | BleAddress

export const DEFAULT_WIFI_ADDRESS: WifiAddress = { transport: 'wifi', host: '192.168.0.10', port: 35_000 }

export const wifiAddressFormSchema = z
  .object({
    // The Georgian and Russian decimal keypads have a comma and no point.
    host: z
      .string()
      .transform((text) => text.replace(/,/g, '.').replace(/\s/g, ''))
      .pipe(z.ipv4()),
    port: z.string().trim().regex(/^\d+$/).transform(Number).pipe(portSchema),
  })
  .transform((fields): WifiAddress => ({ transport: 'wifi', ...fields }))
