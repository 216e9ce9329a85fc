import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import type { ContactLink } from './contactLinks';
import { useContactLink } from './useContactLink';

interface ContactButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  link: ContactLink;
}

export function ContactButton({ link, ...buttonProps }: ContactButtonProps): ReactNode {
  const { openLink, failureMessage } = useContactLink();
  return (
    <>
      <Button {...buttonProps} onPress={() => openLink(link)} />
      {failureMessage && <Banner message={failureMessage} />}
    </>
  );
}
