import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';
import {useIsLargeText} from '@hooks/useIsLargeText';
import type {Tone} from '@styles/tones';
import {Glyph, type IconComponent} from './Glyph';
import {GlyphCircle} from './GlyphCircle';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

type Props = Omit<PressableProps, 'children'> & {
  title: string;
  detail?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Trailing content. A pressable row without any ends in a chevron. */
  children?: ReactNode;
};

/** One row of a list or menu. Its container sets the horizontal padding. */
export function ListRow({
  title,
  detail,
  icon,
  tone = 'brand',
  children,
  ...pressableProps
}: Props) {
  // Large text takes the icon's space, and moves trailing content to its own line.
  const isLargeText = useIsLargeText();
  const className =
    'min-h-14 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 py-2';
  const content = (
    <>
      {icon && !isLargeText && <GlyphCircle icon={icon} tone={tone} />}
      <View className={isLargeText ? 'grow basis-3/4' : 'flex-1'}>
        <Typography variant="titleMedium">{title}</Typography>
        {detail !== undefined && (
          <Typography variant="bodyMedium" color="muted">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </>
  );

  if (!pressableProps.onPress) {
    return <View className={className}>{content}</View>;
  }
  return (
    <Touchable className={className} {...pressableProps}>
      {content}
      {children === undefined && <Glyph icon={ChevronRight} color="muted" />}
    </Touchable>
  );
}
