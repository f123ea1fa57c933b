import {ActionButton} from '@components/ActionButton';
import {messages} from '@locales/messages';

/** Returns to the previous step of a sheet. */
export function BackButton({onPress}: {onPress: () => void}) {
  return (
    <ActionButton
      variant="text"
      label={messages.common.back}
      onPress={onPress}
    />
  );
}
