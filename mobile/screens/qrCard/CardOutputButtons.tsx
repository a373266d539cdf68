import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { renderCardPage } from './cardMarkup'

interface CardOutputButtonsProps {
  url: string
}

const PDF_FILE_NAME = 'QR-card.pdf'

const CardOutputButtons = ({ url }: CardOutputButtonsProps): ReactElement => {
  const { t } = useLocale()
  const { printer } = useDependencies()
  const [printCard, isPrinting] = useAsyncAction(
    () => printer.printDocument(renderCardPage(url)),
    'common.actionFailed',
  )
  const [shareCard, isSharing] = useAsyncAction(
    () => printer.shareAsPdf(renderCardPage(url), PDF_FILE_NAME),
    'common.actionFailed',
  )

  return (
    <View style={styles.row}>
      <ActionButton
        label={t('qrCard.print')}
        icon="printer-outline"
        isBusy={isPrinting}
        onPress={printCard}
        style={styles.button}
      />
      <ActionButton
        label={t('common.share')}
        icon="share-variant-outline"
        variant="outlined"
        isBusy={isSharing}
        onPress={shareCard}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
})

export default CardOutputButtons
