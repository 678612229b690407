import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { ItemCard } from '@Components/ItemCard';
import { Column } from '@Components/Layout';
import { CATEGORY_COLORS, WORKPLACE_COLORS } from '@Constants/ItemColors';
import { SPACING } from '@Constants/Theme';
import { useUpdatePreferences } from '@Hooks/usePreferences';
import { createThemedStyles } from '@Hooks/useTheme';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

export function OnboardingScreen(): React.ReactNode {
  const styles = useStyles();
  const updatePreferences = useUpdatePreferences();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm" style={styles.hero}>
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
        <Column gap="sm">
          <ItemCard
            color={WORKPLACE_COLORS[0].value}
            icon="calendar"
            title="A year of shifts in a minute"
            subtitle="With your hours, overtime and pay"
          />
          <ItemCard
            color={CATEGORY_COLORS.workout}
            icon="barbell"
            title="Training that fits"
            subtitle="Around your shifts and your sleep"
          />
          <ItemCard
            color={CATEGORY_COLORS.food}
            icon="restaurant"
            title="Food in two taps"
            subtitle="On the right day, even on nights"
          />
        </Column>
        <Column gap="md">
          <Caption align="center">
            As a guest, your data lives on this phone only and is lost if you clear or remove the
            app. Shifts and pay are never synced, even with an account.
          </Caption>
          <Button
            label="Continue as guest"
            onPress={() => updatePreferences({ hasOnboarded: true })}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: 84, height: 84, borderRadius: 20 },
}));
