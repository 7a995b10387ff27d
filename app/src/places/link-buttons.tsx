import { isWebLink } from '@pizza/core/places/links';
import type { Place } from '@pizza/core/places/place';
import type { ReactNode } from 'react';
import { useRuntime } from '../runtime/runtime';
import { Button, type ButtonProps } from '../ui/button';
import { useToast } from '../ui/toast';

type Look = Omit<ButtonProps, 'onPress'>;

/** Opens a link that the app has built itself, such as a phone number's. With no link it is not shown. */
export function OutwardButton({ url, ...look }: Look & { url: string | null }): ReactNode {
  const { openLink } = useRuntime().platform;
  const toast = useToast();
  if (!url) return null;
  return (
    <Button
      onPress={() => void openLink(url).catch(() => toast('This device can’t open that.'))}
      {...look}
    />
  );
}

/** Opens a stored link in the system's browser. An invalid or missing one hides the button. */
export function WebLinkButton({ url, ...look }: Look & { url: string | null }): ReactNode {
  return <OutwardButton icon="external" url={isWebLink(url) ? url : null} {...look} />;
}

export function OrderButton({
  place,
  variant,
}: { place: Place } & Pick<Look, 'variant'>): ReactNode {
  return (
    <WebLinkButton label="Order / View on provider site" url={place.orderUrl} variant={variant} />
  );
}

export function ShareButton({
  title,
  path,
  ...look
}: Partial<Look> & { title: string; path: string }): ReactNode {
  const { shareLink, origin } = useRuntime().platform;
  const toast = useToast();
  const share = (): void =>
    void shareLink(title, origin + path).then(
      (outcome) => outcome === 'copied' && toast('Link copied'),
      () => toast('The link could not be shared.'),
    );
  return <Button label="Share" icon="share" onPress={share} {...look} />;
}
