import { Children, isValidElement, type ReactNode } from 'react'
import { Image, Text, View, type TextStyle, type ViewStyle } from 'react-native'
import {
  FlexWidget,
  IconWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetProps,
  type IconWidgetProps,
  type ImageWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget'
import FittedText from './FittedText'

type WidgetProps = FlexWidgetProps & TextWidgetProps & IconWidgetProps & ImageWidgetProps

const ICON_FONT_FAMILY = 'material-community'

const toBrowserStyle = ({
  width,
  height,
  backgroundGradient: gradient,
  ...style
}: WidgetProps['style'] = {}): ViewStyle & TextStyle =>
  ({
    ...style,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    backgroundImage: gradient && `linear-gradient(135deg, ${gradient.from}, ${gradient.to})`,
  }) as ViewStyle & TextStyle

/** Draws an Android widget's element tree in a browser, with flexbox in place of LinearLayout. */
export const renderWidgetElement = (element: ReactNode): ReactNode => {
  if (!isValidElement<WidgetProps>(element)) {
    return null
  }
  const { type, props } = element
  const style = toBrowserStyle(props.style)
  switch (type) {
    case FlexWidget:
      return <View style={style}>{Children.map(props.children, renderWidgetElement)}</View>
    case TextWidget:
      return props.style?.adjustsFontSizeToFit ? (
        <FittedText text={props.text} style={style} />
      ) : (
        <Text numberOfLines={props.maxLines} style={style}>
          {props.text}
        </Text>
      )
    case IconWidget:
      return <Text style={[style, { fontFamily: ICON_FONT_FAMILY, fontSize: props.size }]}>{props.icon}</Text>
    case ImageWidget:
      return <Image source={props.image as number} style={{ width: props.imageWidth, height: props.imageHeight }} />
    default:
      return renderWidgetElement((type as (componentProps: WidgetProps) => ReactNode)(props))
  }
}
