import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useRef, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/context/RuntimeContext'
import type { ConnectStep } from '@/domain/obd/session/openSession'
import {
  DEFAULT_WIFI_ADDRESS,
  wifiAddressFormSchema,
  type AdapterAddress,
  type BleAddress,
  type WifiAddress,
} from '@/domain/obd/transport/adapterAddress'
import type { ObdFailure } from '@/domain/obd/transport/ObdError'
import type { BleSearchState } from '@/stores/bleSearchStore'
import { scanCar } from '@/stores/workflows/scanCar'

export interface ObdConnectControls {
  transport: AdapterAddress['transport']
  selectTransport: (transport: AdapterAddress['transport']) => void
  wifiForm: UseFormReturn<{ host: string; port: string }, unknown, WifiAddress>
  lastBleAdapter: BleAddress | null
  search: BleSearchState
  step: ConnectStep | null
  failure: ObdFailure | null
  connectAdapter: (address: AdapterAddress) => Promise<void>
  /** Repeats the search or the connection that failed. */
  retryAttempt: () => void
  /** Ends the attempt, or dismisses its failure. */
  cancelAttempt: () => void
}

/** `vehicleId` receives the scan unless the VIN that is read says otherwise. */
export const useObdConnect = (vehicleId: string | null, onScanned: (scanId: string) => void): ObdConnectControls => {
  const runtime = useRuntime()
  const { obdConnection, bleSearch } = runtime.stores
  const { lastAdapter, step, failure, disconnectAdapter } = useStore(obdConnection)
  const search = useStore(bleSearch)
  const [transport, setTransport] = useState(lastAdapter?.transport ?? 'ble')
  const attemptedAddressRef = useRef<AdapterAddress | null>(null)

  const { host, port } = lastAdapter?.transport === 'wifi' ? lastAdapter : DEFAULT_WIFI_ADDRESS
  const wifiForm = useForm({
    resolver: zodResolver(wifiAddressFormSchema),
    defaultValues: { host, port: String(port) },
  })

  useEffect(
    () => () => {
      bleSearch.getState().resetSearch()
      // A connection that has produced a scan belongs to the result screen.
      if (obdConnection.getState().scanId === null) {
        obdConnection.getState().disconnectAdapter()
      }
    },
    [bleSearch, obdConnection],
  )

  const connectAdapter = async (address: AdapterAddress): Promise<void> => {
    Keyboard.dismiss()
    search.resetSearch()
    attemptedAddressRef.current = address
    const scanId = await scanCar(runtime, address, vehicleId)
    if (scanId) {
      onScanned(scanId)
    }
  }

  return {
    transport,
    wifiForm,
    search,
    step,
    connectAdapter,
    lastBleAdapter: lastAdapter?.transport === 'ble' ? lastAdapter : null,
    failure: failure ?? search.failure,
    selectTransport: (nextTransport) => {
      search.resetSearch()
      setTransport(nextTransport)
    },
    retryAttempt: () => {
      const address = attemptedAddressRef.current
      void (failure && address ? connectAdapter(address) : search.searchDevices())
    },
    cancelAttempt: () => {
      search.resetSearch()
      disconnectAdapter()
    },
  }
}
