import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Layout';

/** The app's logo, name and tagline. */
export function ProductHeading(): React.ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <Image
        source={require('@Assets/Images/icon.png')}
        accessibilityLabel="Rotalift logo"
        style={styles.logo}
      />
      <AppText role="heading" variant="display">
        Rotalift
      </AppText>
      <AppText color="secondaryText" align="center">
        Shifts, pay, training and food, planned around the hours you work.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: 84, height: 84, borderRadius: 20 },
});
