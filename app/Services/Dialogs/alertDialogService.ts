import { Alert, type AlertButton } from 'react-native';

import type { DialogService } from './DialogService';

export const alertDialogService: DialogService = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(undefined);
      const actionButtons = actions.map(({ value, label, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...actionButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
