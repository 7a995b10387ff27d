import {
  codeIntentSchema,
  emailSchema,
  passwordSchema,
  type CodeIntent,
} from '@pizza/core/accounts/account-schema';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormText } from '../forms/fields';
import { Submit } from '../forms/form-screen';
import { useSavedForm } from '../forms/use-saved-form';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row, Stack } from '../ui/layout';
import { Heading, Text } from '../ui/text';
import { AS_PASSWORD, describeOutage, PASSWORD_HINT, useSignIn } from './use-sign-in';

const schema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('password'), email: emailSchema, password: passwordSchema }),
  ...codeIntentSchema.options,
]);

const BLANK = { email: '', password: '' };

export type Way = z.infer<typeof schema>['purpose'];

const WAYS: Record<Way, { title: string; about: string; action: string; link: string }> = {
  password: {
    title: 'Welcome back',
    about: 'Scouts rate places and keep prices honest.',
    action: 'Sign in',
    link: 'Sign in with a password',
  },
  sign_in: {
    title: 'Sign in with a code',
    about: 'We’ll e-mail you a code. No password is needed.',
    action: 'E-mail me a code',
    link: 'Sign in with a code',
  },
  sign_up: {
    title: 'Become a scout',
    about: 'We use your address to send codes, and never store or show it.',
    action: 'Create account',
    link: 'Create an account',
  },
  reset: {
    title: 'Set a new password',
    about: 'Choose it now, and we’ll e-mail you a code to confirm it.',
    action: 'E-mail me a code',
    link: 'Forgot password?',
  },
};

export interface SentCode {
  intent: CodeIntent;
  challenge: string;
}

interface Props {
  /** Offers this way and no other. */
  only?: Way;
  onCodeSent: (sent: SentCode) => void;
}

export function CredentialsForm({ only, onCodeSent }: Props): ReactNode {
  const { carrier, onDone } = useSignIn();
  const [isRevealed, setRevealed] = useState(false);
  const form = useSavedForm({
    schema,
    initial: { purpose: only ?? 'password', ...BLANK },
    describeOutage,
    async send(api, values) {
      if (values.purpose === 'password')
        await onDone(await api('POST /auth/password-sign-in', { body: { ...values, carrier } }));
      else onCodeSent({ intent: values, ...(await api('POST /auth/codes', { body: values })) });
    },
  });
  const way = useWatch({ control: form.control, name: 'purpose' });

  function switchTo(other: Way, variant: 'quiet' | 'secondary'): ReactNode {
    const choose = (): void => {
      form.forgetFailure();
      form.reset({ ...form.getValues(), purpose: other, password: '' });
    };
    return (
      !only &&
      other !== way && <Button variant={variant} label={WAYS[other].link} onPress={choose} />
    );
  }

  return (
    <Stack>
      <Heading variant="title">{WAYS[way].title}</Heading>
      <Text tone="muted">{WAYS[way].about}</Text>
      <FormText
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {way !== 'sign_in' && (
        <Stack gap="none">
          <FormText
            {...AS_PASSWORD}
            form={form}
            name="password"
            label={way === 'reset' ? 'New password' : 'Password'}
            hint={way === 'password' ? undefined : PASSWORD_HINT}
            autoComplete={way === 'password' ? 'current-password' : 'new-password'}
            secureTextEntry={!isRevealed}
          />
          <Row wrap>
            <Chip
              label="Show password"
              isOn={isRevealed}
              onPress={() => setRevealed(!isRevealed)}
            />
            {way === 'password' && switchTo('reset', 'quiet')}
          </Row>
        </Stack>
      )}
      <Submit form={form} action={WAYS[way].action} />
      {switchTo(way === 'password' ? 'sign_in' : 'password', 'secondary')}
      {switchTo('sign_up', 'quiet')}
    </Stack>
  );
}
