import { Circle, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  aspectRatio,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  shapes,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement, ReactNode } from 'react'
import type { ThemeColors } from '@/config/theme.config'
import type { GarageRow, WidgetContent, WidgetItem } from '../widgetContent'

export interface IosWidgetProps {
  /** Undefined in the placeholder that the system draws while it loads the timeline. */
  content?: WidgetContent
  lightColors: ThemeColors
  darkColors: ThemeColors
  /** File URL of the vehicle's picture; empty for the other layouts. */
  artworkUri: string
}

/**
 * The `widget` directive turns this function into source text that the widget extension evaluates. It can therefore
 * use only its parameters and `@expo/ui`, and its parts are inner functions.
 */
const IosWidgetLayout = (props: IosWidgetProps, environment: WidgetEnvironment): ReactElement => {
  'widget'
  const content = props.content
  if (!content) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />
  }
  const colors = environment.colorScheme === 'dark' ? props.darkColors : props.lightColors
  const isLarge = environment.widgetFamily === 'systemLarge'
  // A tinted home screen draws every view in one colour, in which a filled shape would hide its text.
  const hasFills = environment.widgetRenderingMode !== 'accented'
  const symbols = {
    inspection: 'checkmark.seal',
    gas_cylinder: 'cylinder',
    insurance: 'checkmark.shield',
    oil: 'oilcan',
    tyres: 'circle.circle',
    vehicle: 'car',
    calendar: 'calendar.badge.plus',
  } as const

  const renderText = (
    text: string,
    size: number,
    weight: 'regular' | 'semibold',
    color: string,
    lineCount?: number,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount || 1),
        minimumScaleFactor(10 / size),
      ]}
    >
      {text}
    </Text>
  )
  const getTint = (item: WidgetItem): string => (hasFills ? colors[`${item.tone}Tint`] : 'clear')
  const renderBadge = (item: WidgetItem): ReactElement => (
    <Image
      systemName={symbols[item.icon]}
      size={18}
      color={colors[item.tone]}
      modifiers={[
        frame({ width: 38, height: 38 }),
        background(getTint(item), shapes.roundedRectangle({ cornerRadius: 12 })),
      ]}
    />
  )
  const renderGarageRow = (row: GarageRow): ReactElement => (
    <Link key={row.url} destination={row.url}>
      <HStack spacing={8} modifiers={[padding({ top: 12 })]}>
        <Circle
          modifiers={[
            foregroundStyle(row.isPrimary ? colors.brand : colors.outlineStrong),
            frame({ width: 9, height: 9 }),
          ]}
        />
        {renderText(row.name, 15, 'regular', colors.text)}
        <Spacer />
        {renderText(row.value, 15, 'semibold', colors.text)}
      </HStack>
    </Link>
  )
  const renderCalendarRow = (row: WidgetItem): ReactElement => (
    <Link key={row.url} destination={row.url}>
      <HStack spacing={10} modifiers={[padding({ top: isLarge ? 16 : 9 })]}>
        {renderBadge(row)}
        <VStack alignment="leading" spacing={1}>
          {renderText(row.title, 15, 'semibold', colors.text)}
          {renderText(row.caption, 13, 'regular', colors.textSecondary)}
        </VStack>
        <Spacer minLength={0} />
        {row.countdown !== '' && (
          <HStack
            modifiers={[
              fixedSize(),
              padding({ horizontal: 10, vertical: 4 }),
              background(getTint(row), shapes.capsule()),
            ]}
          >
            {renderText(row.countdown, 12, 'semibold', colors[row.tone])}
          </HStack>
        )}
      </HStack>
    </Link>
  )
  const renderCard = (children: ReactNode[]): ReactElement => {
    const gradient = {
      type: 'linearGradient' as const,
      colors: [colors.appBar, colors.appBar, colors.appBarGlow],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    }
    const fill = content.layout === 'vehicle' ? gradient : colors.surface
    const fullSize = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' })
    // Before iOS 17, the system provides neither margins nor a container background.
    const modifiers = environment.widgetContentMargins
      ? [fullSize, containerBackground(fill, 'widget'), widgetURL(content.url)]
      : [fullSize, padding({ all: 16 }), background(fill), widgetURL(content.url)]
    return (
      <VStack alignment="leading" spacing={0} modifiers={modifiers}>
        {children}
      </VStack>
    )
  }

  switch (content.layout) {
    case 'item':
      return renderCard([
        renderBadge(content),
        <Spacer minLength={0} />,
        content.countdown !== '' &&
          renderText(content.countdown, 28, 'semibold', content.tone === 'danger' ? colors.danger : colors.text),
        renderText(content.title, 15, 'semibold', colors.text),
        renderText(content.caption, 13, 'regular', colors.textSecondary, content.countdown === '' ? 2 : 1),
      ])
    case 'vehicle':
      return renderCard([
        renderText(content.name, 15, 'semibold', colors.onAppBar),
        <Spacer minLength={0} />,
        <Image
          uiImage={props.artworkUri}
          modifiers={[resizable(), widgetAccentedRenderingMode('fullColor'), aspectRatio({ contentMode: 'fit' })]}
        />,
        <Spacer minLength={0} />,
        renderText(content.value, 22, 'semibold', colors.onAppBar),
      ])
    case 'garage':
      return renderCard([
        <HStack>
          {renderText(content.title, 15, 'semibold', colors.text)}
          <Spacer />
          {renderText(content.total, 20, 'semibold', colors.primary)}
        </HStack>,
        content.rows.slice(0, isLarge ? undefined : 3).map(renderGarageRow),
      ])
    case 'calendar':
      return renderCard([
        renderText(content.title, 15, 'semibold', colors.text),
        content.rows.slice(0, isLarge ? undefined : 2).map(renderCalendarRow),
      ])
  }
}

export default IosWidgetLayout
