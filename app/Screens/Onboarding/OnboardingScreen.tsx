import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { ItemCard } from '@Components/ItemCard';
import { Column } from '@Components/Layout';
import { ProductHeading } from '@Components/ProductHeading';
import { CATEGORY_COLORS, WORKPLACE_COLORS } from '@Constants/ItemColors';
import { SPACING } from '@Constants/Theme';
import { useUpdatePreferences } from '@Hooks/usePreferences';
import { createThemedStyles } from '@Hooks/useTheme';
import type { ScreenProps } from '@Types/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): React.ReactNode {
  const styles = useStyles();
  const updatePreferences = useUpdatePreferences();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ProductHeading />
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
          <Button
            variant="secondary"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
}));
