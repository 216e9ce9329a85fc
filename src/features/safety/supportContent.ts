import {
  type EmergencyNumber,
  getCountryLines,
  HELPLINE_DIRECTORY_URL,
  type SupportLine,
} from '@/data/crisisLines';
import type { RiskCategory } from '@/services/api';

/** `general` applies when the user opens the sheet without a flag. */
export type SupportTopic = RiskCategory | 'general';

export const SUPPORT_MESSAGES: Record<SupportTopic, { title: string; message: string }> = {
  general: {
    title: 'You don’t have to carry this alone.',
    message: 'If it feels like too much, or you don’t feel safe, there are people who will listen.',
  },
  suicide: {
    title: 'That sounds like a lot to carry alone.',
    message:
      'If you are thinking about ending your life or you don’t feel safe, someone will listen.',
  },
  'self-harm': {
    title: 'You deserve care,\neven now.',
    message: 'If you have hurt yourself or feel the urge to, someone will listen without judging.',
  },
  abuse: {
    title: 'You deserve\nto feel safe.',
    message:
      'If someone hurts, threatens or controls you, it is not your fault. You can talk it through.',
  },
  violence: {
    title: 'That is a lot of anger to hold alone.',
    message:
      'If you feel you might hurt someone, keep away from them for now and talk to someone first.',
  },
};

interface SupportResources {
  primaryLines: SupportLine[];
  secondaryLines: SupportLine[];
  secondaryTitle: string;
  emergencyNumbers: EmergencyNumber[];
  helpPageUrl: string;
  isAbuseLineMissing: boolean;
}

export function selectSupportResources(
  topic: SupportTopic,
  countryCode: string | null,
): SupportResources {
  const { crisisLines, abuseLines, emergencyNumbers } = getCountryLines(countryCode);
  const isAbuse = topic === 'abuse';
  const leadsWithAbuseLine = isAbuse && abuseLines.length > 0;
  const topicLines = isAbuse ? abuseLines : crisisLines;
  return {
    primaryLines: leadsWithAbuseLine ? abuseLines : crisisLines,
    // A text gets one category but can describe two dangers, so the other lines are also offered.
    secondaryLines: leadsWithAbuseLine ? crisisLines : abuseLines,
    secondaryTitle: leadsWithAbuseLine
      ? 'Does it all feel like too much?'
      : 'Is someone hurting you?',
    emergencyNumbers,
    helpPageUrl: topicLines[0]?.url ?? HELPLINE_DIRECTORY_URL,
    isAbuseLineMissing: isAbuse && !leadsWithAbuseLine && crisisLines.length > 0,
  };
}
