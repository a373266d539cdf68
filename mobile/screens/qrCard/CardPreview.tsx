import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { useLocale } from '@/hooks/useLocale'
import { CARD_HEIGHT, CARD_WIDTH, renderCardSvg } from './cardMarkup'

interface CardPreviewProps {
  /** What the QR code holds. */
  content: string
  width: number
  isDimmed?: boolean
}

const CardPreview = ({ content, width, isDimmed }: CardPreviewProps): ReactElement => {
  const { t } = useLocale()
  const xml = useMemo(() => renderCardSvg(content), [content])
  return (
    <View accessible role="img" aria-label={t('qrCard.preview')} style={[styles.preview, isDimmed && styles.dimmed]}>
      <SvgXml xml={xml} width={width} height={(width * CARD_HEIGHT) / CARD_WIDTH} />
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  dimmed: { opacity: 0.3 },
})

export default CardPreview
