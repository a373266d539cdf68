import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import FieldRow from '@/components/forms/FieldRow'
import FormTextField from '@/components/forms/FormTextField'
import SegmentedControl from '@/components/SegmentedControl'
import TextButton from '@/components/TextButton'
import { useLocale } from '@/hooks/useLocale'
import BleDeviceList from './BleDeviceList'
import PreparationCard from './PreparationCard'
import type { ObdConnectControls } from './useObdConnect'

interface AdapterSetupProps {
  controls: ObdConnectControls
}

const TRANSPORTS = ['ble', 'wifi'] as const

const AdapterSetup = ({ controls }: AdapterSetupProps): ReactElement => {
  const { t } = useLocale()
  const { transport, selectTransport, wifiForm, lastBleAdapter, search, connectAdapter } = controls
  const hasDeviceList = search.isSearching || search.devices.length > 0

  return (
    <>
      <SegmentedControl
        label={t('scanner.adapterType')}
        options={TRANSPORTS.map((value) => ({ value, label: t(`scanner.transport_${value}`) }))}
        value={transport}
        onChange={selectTransport}
      />
      {hasDeviceList ? (
        <BleDeviceList devices={search.devices} onSelect={connectAdapter} />
      ) : (
        <PreparationCard transport={transport} />
      )}
      {transport === 'ble' && lastBleAdapter && !hasDeviceList && (
        <TextButton label={t('scanner.searchOther')} onPress={search.searchDevices} />
      )}
      {transport === 'wifi' && (
        <>
          <FieldRow>
            <FormTextField
              control={wifiForm.control}
              name="host"
              label={t('scanner.host')}
              keyboardType="decimal-pad"
              errorMessage={t('scanner.invalidHost')}
            />
            <FormTextField
              control={wifiForm.control}
              name="port"
              label={t('scanner.port')}
              keyboardType="number-pad"
              errorMessage={t('scanner.invalidPort')}
            />
          </FieldRow>
          <AppText variant="caption" color="textSecondary">
            {t('scanner.addressHint')}
          </AppText>
        </>
      )}
    </>
  )
}

export default AdapterSetup
