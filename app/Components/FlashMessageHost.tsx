import { useEffect } from 'react';
import { Pressable } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_MILLISECONDS, RADIUS, SPACING } from '@Constants/Theme';
import type { FlashOptions } from '@Hooks/flashMessages';
import { createThemedStyles } from '@Hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

function FlashCard({ message }: { message: FlashOptions }): React.ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';

  // The library's own timer is not cleared on unmount.
  useEffect(() => {
    const timer = setTimeout(hideMessage, message.duration);
    return () => clearTimeout(timer);
  }, [message]);

  const handleUndo = (): void => {
    hideMessage();
    message.onUndo?.();
  };

  return (
    <Animated.View entering={FadeIn.duration(FADE_MILLISECONDS)}>
      <Pressable
        accessible={false}
        onPress={hideMessage}
        style={[styles.card, { marginTop: insets.top + SPACING.xs }]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'dangerText' : 'successText'}
        />
        <AppText variant="captionStrong" style={styles.text}>
          {message.message}
        </AppText>
        {message.onUndo && <Button variant="text" label="Undo" onPress={handleUndo} />}
        <IconButton
          icon="close"
          label="Dismiss message"
          color="secondaryText"
          onPress={hideMessage}
        />
      </Pressable>
    </Animated.View>
  );
}

// The library's hide animation ends by clearing the current message, even a newer one.
export function FlashMessageHost(): React.ReactNode {
  return (
    <FlashMessage position="top" animated={false} autoHide={false} MessageComponent={FlashCard} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    marginHorizontal: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px #00000033',
  },
  text: { flex: 1, padding: SPACING.sm, fontSize: 14 },
}));
