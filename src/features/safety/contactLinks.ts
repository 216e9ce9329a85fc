import { Platform } from 'react-native';

import type { TextLine } from '@/data/crisisLines';

export interface ContactLink {
  url: string;
  /** Tells the user how to reach the same help without the link. */
  failureMessage: string;
}

/** Keeps `+` and `*`, which are part of some numbers. */
function toDialString(number: string): string {
  return number.replace(/[^\d+*]/g, '');
}

export function buildCallLink(number: string): ContactLink {
  return {
    url: `tel:${toDialString(number)}`,
    failureMessage: `The call didn’t start. You can dial ${number} from any phone.`,
  };
}

export function formatTextLine({ number, keyword }: TextLine): string {
  return keyword ? `${keyword} to ${number}` : number;
}

export function buildTextLink(textLine: TextLine): ContactLink {
  // Messages on iOS reads the body after `&`; Android follows RFC 5724.
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const query = textLine.keyword ? `${separator}body=${encodeURIComponent(textLine.keyword)}` : '';
  return {
    url: `sms:${toDialString(textLine.number)}${query}`,
    failureMessage: `Messages didn’t open. You can text ${formatTextLine(textLine)} from any phone.`,
  };
}

export function buildPageLink(url: string): ContactLink {
  return { url, failureMessage: `The page didn’t open. You can visit ${url} in any browser.` };
}
