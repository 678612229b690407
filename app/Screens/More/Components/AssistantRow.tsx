import { ListRow } from '@Components/ListRow';
import { useNavigation } from '@react-navigation/native';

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
