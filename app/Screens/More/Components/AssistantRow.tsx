import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@Components/ListRow';

export function AssistantRow(): React.ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="sparkles-outline"
      title="Assistant"
      subtitle="Answers, meal photos and roster import"
      onPress={() => navigate('Assistant')}
    />
  );
}
