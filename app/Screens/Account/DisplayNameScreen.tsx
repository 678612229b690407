import { Button } from '@Components/Button';
import { FormTextField } from '@Components/Fields/FormFields';
import { RetryBanner } from '@Components/RetryBanner';
import { Screen } from '@Components/Screen';
import { useAccountSession } from '@Contexts/AccountProvider';
import { displayNameFormSchema } from '@Domain/Account/accountForms';
import { updateAccount } from '@Generated/sdk.gen';
import type { AccountUpdate } from '@Generated/types.gen';
import { useAccount } from '@Hooks/useAccount';
import { useApiAction } from '@Hooks/useApiAction';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { useZodForm } from '@Hooks/useZodForm';

export function DisplayNameScreen(): React.ReactNode {
  const session = useAccountSession();
  const { account } = useAccount();
  const form = useZodForm(displayNameFormSchema, { displayName: account?.displayName ?? '' });
  const { closeScreen } = useEditorScreen(form.formState.isDirty);
  const update = useApiAction((body: AccountUpdate) =>
    session.changeAccount((client) => updateAccount({ client, body })),
  );
  const saveName = form.handleSubmit((body) => update.mutate(body, { onSuccess: closeScreen }));

  return (
    <Screen
      title="Display name"
      footer={<Button label="Save name" isLoading={update.isPending} onPress={saveName} />}
    >
      <RetryBanner />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="People in your challenges see this name, never your email."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Screen>
  );
}
