import { useNavigation } from '@react-navigation/native';

import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';

import { NoPrizesNote } from './NoPrizesNote';

/** Takes the place of the screen named `title` for a guest. */
export function SignInPrompt({ title }: { title: string }): React.ReactNode {
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon="trophy-outline"
        title="Sign in to take part"
        message="Challenges with coworkers and friends are free with an account."
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
      <NoPrizesNote />
    </Screen>
  );
}
