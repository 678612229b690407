import { useNavigation } from '@react-navigation/native';

import { Banner } from '@Components/Banner';

export function MissingRateBanner({ paySettingsId }: { paySettingsId: string }): React.ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message="Add your hourly rate to see estimated pay."
      action={{
        label: 'Add rate',
        onPress: () => navigation.navigate('PaySettings', { paySettingsId }),
      }}
    />
  );
}
