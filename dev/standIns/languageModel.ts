import type { AxiosAdapter } from 'axios';

import { devSettings } from '../devSettings';

const LANGUAGE_MODEL_PATHS = ['/risk', '/reflections'];

/** Applies the dev menu's `languageModel` setting through the marker that the stand-in reads. */
export function addLanguageModelSwitch(httpAdapter: AxiosAdapter): AxiosAdapter {
  return (config) => {
    const mode = devSettings.getState().languageModel;
    if (mode === 'normal' || !LANGUAGE_MODEL_PATHS.includes(config.url ?? '')) {
      return httpAdapter(config);
    }
    // Both routes take a JSON body with `text`.
    const body = JSON.parse(String(config.data)) as { text: string };
    const data = JSON.stringify({ ...body, text: `${body.text} [model:${mode}]` });
    return httpAdapter({ ...config, data });
  };
}
