import { format } from 'node:util';

const LIBRARY_WARNINGS = [
  // The navigators and FlashList finish transitions and layout on timers of their own.
  /^An update to (Animated\(\w+\)|BottomTabView|Card\w*|StackView|ForwardRef\(FlashList\)|ViewHolderCollection) inside/,
  // React Native's Jest mock reports version 1000, so the stack navigator misses its version check.
  /^InteractionManager has been deprecated/,
];

/** Hides the warnings that libraries cause only under Jest, so that the app's own stand out. */
export function hideLibraryWarnings() {
  for (const level of ['error', 'warn'] as const) {
    const writeMessage = console[level].bind(console);
    console[level] = (...parts) => {
      if (!LIBRARY_WARNINGS.some((pattern) => pattern.test(format(...parts))))
        writeMessage(...parts);
    };
  }
}
