import {Pressable, type PressableProps} from 'react-native';

/** A Pressable with the button role, and pressed and disabled feedback. */
export function Touchable({
  className = '',
  disabled,
  ...pressableProps
}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${
        disabled ? 'opacity-40' : ''
      } ${className}`}
      {...pressableProps}
    />
  );
}
