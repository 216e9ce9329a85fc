import { colorsByScheme, type ThemeColors } from '@/theme/colors';

import type { Html } from './html';

function declareColors(colors: ThemeColors): string {
  return `:root {
    --page: linear-gradient(${colors.backdrop.join(', ')}); --card: ${colors.surface};
    --border: ${colors.border}; --text: ${colors.textPrimary};
    --secondary: ${colors.textSecondary}; --primary: ${colors.primary};
  }`;
}

export const JOURNAL_STYLES: Html = {
  markup: `<style>
  ${declareColors(colorsByScheme.light)}
  @media screen and (prefers-color-scheme: dark) { ${declareColors(colorsByScheme.dark)} }
  html { min-height: 100%; background: var(--page); color-scheme: light dark; }
  body { max-width: 42rem; margin: 0 auto; padding: 2rem 1.25rem; color: var(--text); }
  body { font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1, h2 { margin: 2rem 0 0.5rem; font-family: Georgia, serif; font-weight: normal; }
  h1 { line-height: 1.2; }
  h3, h4 { margin: 0; color: var(--primary); font-size: 0.9rem; }
  p { margin: 0.5rem 0; white-space: pre-wrap; }
  small { display: block; color: var(--secondary); }
  article { margin: 0.75rem 0; padding: 1.25rem; border-radius: 1.25rem; background: var(--card); }
  aside { margin-top: 1rem; padding-top: 1rem; border-top: 1px solid var(--border); }
  img, audio { display: block; max-width: 100%; margin: 0.75rem 0; border-radius: 1rem; }
  </style>`,
};
