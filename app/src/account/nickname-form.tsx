import { nicknameChoiceSchema } from '@pizza/core/accounts/account-schema';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { CommunityRules } from '../about/about-screens';
import { FormText, FormToggle } from '../forms/fields';
import { FormScreen, Submit } from '../forms/form-screen';
import { useSavedForm, type SavedForm } from '../forms/use-saved-form';
import type { ScreenProps } from '../navigation/params';
import { useRuntime } from '../runtime/runtime';
import { Button } from '../ui/button';
import { Section, Stack } from '../ui/layout';
import { Heading } from '../ui/text';
import { useMember, useSignOut } from './use-member';

type Choice = z.infer<typeof nicknameChoiceSchema>;

const NICKNAME = {
  name: 'nickname',
  label: 'Nickname',
  hint: '3 to 20 characters. It is all that others see of you, so avoid your real name.',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function useNicknameForm(onSaved?: () => void): SavedForm<Choice, Choice> {
  const { signedIn } = useRuntime();
  const nickname = useMember().data?.nickname;
  return useSavedForm({
    schema: nicknameChoiceSchema,
    initial: { nickname: nickname ?? '', acceptsRules: Boolean(nickname) },
    send: (api, body) => api('PUT /me/nickname', { body }),
    onDone: (member) => signedIn(member).then(onSaved),
  });
}

/** The last step of signing up. */
export function Welcome(): ReactNode {
  const form = useNicknameForm();
  const signOut = useSignOut();
  return (
    <Stack gap="lg">
      <Heading variant="title">Choose a nickname</Heading>
      <FormText form={form} {...NICKNAME} />
      <Section title="Community rules">
        <CommunityRules />
        <FormToggle form={form} name="acceptsRules" label="I accept the community rules" />
      </Section>
      <Submit form={form} action="Continue" />
      <Button variant="quiet" label="Not now" isBusy={signOut.isBusy} onPress={signOut.run} />
    </Stack>
  );
}

export function NicknameScreen({ navigation }: ScreenProps<'Nickname'>): ReactNode {
  const form = useNicknameForm(() => navigation.goBack());
  return (
    <FormScreen form={form} action="Save nickname">
      <FormText form={form} {...NICKNAME} />
    </FormScreen>
  );
}
