import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import Banner from '../Banner'
import IconButton from '../IconButton'
import Sheet from '../overlays/Sheet'
import TextField from './TextField'
import VinScanner from './VinScanner'

interface IdentifierInputProps {
  label: string
  value: string
  /** Shows why `value` is not an identifier or, if it is one, `errorMessage`. */
  isInvalid: boolean
  errorMessage?: string
  onChangeText: (text: string) => void
  /** Receives the text on the return key, after a scan, and when a suggested correction is accepted. */
  onSubmit: (text: string) => void
}

const MAX_TEXT_LENGTH = 40

/** Both types open a Latin keyboard, whatever the phone's current layout. */
const LATIN_KEYBOARD = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'

/** A field for a VIN or frame number, with barcode scanning and a correction for I, O and Q. */
const IdentifierInput = ({
  label,
  value,
  isInvalid,
  errorMessage,
  onChangeText,
  onSubmit,
}: IdentifierInputProps): ReactElement => {
  const { t } = useLocale()
  const isLargeText = useIsLargeText()
  const [isScanning, setIsScanning] = useState(false)
  const identifier = parseIdentifier(value)
  const suggestedVin = identifier.kind === 'invalid' ? identifier.suggestedVin : undefined
  const error =
    identifier.kind === 'invalid'
      ? t(`vehicleForm.${identifier.reason}`, { count: identifier.characterCount })
      : errorMessage

  const startScanning = (): void => {
    Keyboard.dismiss()
    setIsScanning(true)
  }

  const submitVin = (vin: string): void => {
    setIsScanning(false)
    onChangeText(vin)
    onSubmit(vin)
  }

  return (
    <>
      <TextField
        label={label}
        value={value}
        error={isInvalid ? error : undefined}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit(value)}
        keyboardType={LATIN_KEYBOARD}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        style={!isLargeText && styles.input}
        trailing={<IconButton icon="barcode-scan" label={t('vehicleForm.scanBarcode')} onPress={startScanning} />}
      />
      {suggestedVin !== undefined && (
        <Banner
          tone="info"
          message={t('vehicleForm.suggestion', { vin: suggestedVin })}
          action={{ label: t('vehicleForm.useSuggestion'), onPress: () => submitVin(suggestedVin) }}
        />
      )}
      {isScanning && (
        <Sheet title={t('vehicleForm.scanBarcode')} isVisible onClose={() => setIsScanning(false)}>
          <VinScanner onScan={submitVin} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  input: { letterSpacing: 1 },
})

export default IdentifierInput
