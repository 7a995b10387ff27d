import { CODE_MINUTES, codeSchema } from '@pizza/core/accounts/account-schema';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { FormText } from '../forms/fields';
import { Submit } from '../forms/form-screen';
import { useSavedForm } from '../forms/use-saved-form';
import { useWrite } from '../runtime/use-write';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Failure } from '../ui/notice';
import { Heading, Text } from '../ui/text';
import { useToast } from '../ui/toast';
import { CredentialsForm, type SentCode, type Way } from './credentials-form';
import { describeOutage, useSignIn } from './use-sign-in';

interface Props {
  sent: SentCode;
  onChange: (sent: SentCode | null) => void;
  onSignedIn?: () => void;
}

function CodeForm({ sent, onChange, onSignedIn }: Props): ReactNode {
  const toast = useToast();
  const { carrier, onDone } = useSignIn();
  const form = useSavedForm({
    schema: z.object({ code: codeSchema }),
    initial: { code: '' },
    describeOutage,
    send: (api, { code }) => api('POST /auth/code-sign-in', { body: { ...sent, code, carrier } }),
    onDone: (reply) => onDone(reply).then(onSignedIn),
  });
  const resend = useWrite({
    describeOutage,
    send: (api) => api('POST /auth/codes', { body: sent.intent }),
    onDone({ challenge }) {
      onChange({ ...sent, challenge });
      toast('A new code is on its way.');
    },
  });

  return (
    <Stack>
      <Heading variant="title">Check your e-mail</Heading>
      <Text tone="muted">
        We sent a code to {sent.intent.email}. It works for {CODE_MINUTES} minutes.
      </Text>
      <FormText
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Submit form={form} action="Verify" />
      <Failure message={resend.failure} />
      <Button label="Send a new code" isBusy={resend.isBusy} onPress={resend.run} />
      <Button variant="quiet" label="Use another address" onPress={() => onChange(null)} />
    </Stack>
  );
}

/** The address and password, and then the code if one was sent. */
export function ProveIdentity({
  only,
  onSignedIn,
}: { only?: Way } & Pick<Props, 'onSignedIn'>): ReactNode {
  const [sent, setSent] = useState<SentCode | null>(null);
  return sent ? (
    <CodeForm sent={sent} onChange={setSent} onSignedIn={onSignedIn} />
  ) : (
    <CredentialsForm only={only} onCodeSent={setSent} />
  );
}
