import { useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';

export function AssistantButton(): React.ReactNode {
  const { navigate } = useNavigation();
  return (
    <IconButton icon="sparkles-outline" label="Assistant" onPress={() => navigate('Assistant')} />
  );
}
