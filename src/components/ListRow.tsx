import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';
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
  const className = 'min-h-14 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {icon && <GlyphCircle icon={icon} tone={tone} />}
      <View className="flex-1">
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
