import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { type ContactLink, openContactLink } from './contactLinks';

interface ContactButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  link: ContactLink;
}

export function ContactButton({ link, ...buttonProps }: ContactButtonProps): ReactNode {
  const opening = useAsyncAction(() => openContactLink(link));
  return (
    <>
      <Button {...buttonProps} onPress={opening.run} />
      {opening.error !== null && <Banner message={link.failureMessage} />}
    </>
  );
}
