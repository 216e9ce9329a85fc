import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChipScroller } from '@/components/ChipScroller';
import { EmotionChoices } from '@/components/EmotionChoices';

import type { DraftEditor } from './DraftEditor';

export function EditorTags({ editor }: { editor: DraftEditor }): ReactNode {
  const selected = useStore(editor.values, (values) => values.tags);
  return (
    <ChipScroller>
      <EmotionChoices selected={selected} onChange={(tags) => editor.values.setState({ tags })} />
    </ChipScroller>
  );
}
