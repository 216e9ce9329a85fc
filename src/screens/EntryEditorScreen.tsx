import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DraftStatusLine } from '@/features/editor/DraftStatusLine';
import { EditorAttachments } from '@/features/editor/EditorAttachments';
import { EditorTags } from '@/features/editor/EditorTags';
import { EditorToolbar } from '@/features/editor/EditorToolbar';
import { EntryTextInput } from '@/features/editor/EntryTextInput';
import { RestoredDraftBanner } from '@/features/editor/RestoredDraftBanner';
import { useDraftAutosave } from '@/features/editor/useDraftAutosave';
import { useAttachments, useDraftEditor } from '@/features/editor/useDraftEditor';
import { useSaveEntry } from '@/features/editor/useSaveEntry';
import { WritingPrompt } from '@/features/journal/WritingPrompt';
import { filterByKind, MEDIA_KINDS } from '@/features/media/attachments';
import { PhotoPickerNotice } from '@/features/media/PhotoPickerNotice';
import { usePhotoPicker } from '@/features/media/usePhotoPicker';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { RecordingNotice } from '@/features/voice/RecordingNotice';
import { RecordingPanel } from '@/features/voice/RecordingPanel';
import { useRecordingControls } from '@/features/voice/useRecordingControls';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';

export function EntryEditorScreen({ route }: StaticScreenProps<{ entryId?: string }>): ReactNode {
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const editor = useDraftEditor(route.params.entryId, isTyping);
  const attachments = useAttachments(editor);
  const recording = useRecordingControls((note) => editor.addAttachment(note));
  const picker = usePhotoPicker({
    maxCount: MEDIA_KINDS.photo.maxCountPerEntry - filterByKind(attachments, 'photo').length,
    onAdd: (photo) => editor.addAttachment(photo),
  });
  const save = useSaveEntry(editor, recording);
  useDraftAutosave(editor, recording.recorder);

  const { isNewEntry, isRestored } = editor.draft;
  const { isRecording, isUnstored, isMicrophoneDenied } = recording;
  // A short window has room only for the text above the keyboard or the recording panel.
  const isWindowTall = !useIsShortWindow();
  const hasMedia = attachments.length > 0;
  const isIdle = !isTyping && !isRecording;
  const shouldShowNotices = isIdle || isWindowTall || isUnstored;

  return (
    <Screen
      layout="fixed"
      hasTextInput
      header={
        <ScreenHeader title={isNewEntry ? 'New entry' : 'Edit entry'} leading="close">
          <Button label="Save" isCompact isDisabled={picker.isBusy} onPress={save.run} />
        </ScreenHeader>
      }
    >
      <ErrorBanner error={save.error} />
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={[styles.notices, !shouldShowNotices && styles.hidden]}
        contentContainerStyle={styles.noticeList}
      >
        {/* With the negative margin, this keeps an empty list from adding a gap. */}
        <View />
        <RecordingNotice recording={recording} />
        {isIdle && <PhotoPickerNotice picker={picker} />}
        {!isTyping && <ConnectionBanner />}
        {isRestored && isIdle && <RestoredDraftBanner editor={editor} />}
        {isNewEntry && !hasMedia && !isUnstored && !isMicrophoneDenied && <WritingPrompt />}
      </ScrollView>
      <Card style={styles.page}>
        <EntryTextInput
          editor={editor}
          hasMedia={hasMedia || isRecording}
          shouldValidate={save.hasFailedValidation}
        />
        {isIdle && <EditorAttachments editor={editor} attachments={attachments} />}
        <DraftStatusLine editor={editor}>
          {isTyping && <Button label="Done" variant="text" onPress={() => Keyboard.dismiss()} />}
        </DraftStatusLine>
      </Card>
      {!isRecording && (isWindowTall || !isTyping) && <EditorTags editor={editor} />}
      {isIdle && isUnstored && (
        <Button
          label="Discard recording"
          icon="trash-2"
          variant="secondary"
          onPress={() => void recording.requestDiscard()}
        />
      )}
      {isIdle && !isUnstored && (
        <EditorToolbar
          attachments={attachments}
          picker={picker}
          onRecord={recording.startRecording}
        />
      )}
      {isRecording && <RecordingPanel recorder={recording.recorder} isCompact={isTyping} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, marginTop: -spacing.sm },
  noticeList: { gap: spacing.sm },
  hidden: { display: 'none' },
  page: { flex: 1, minHeight: 148 },
});
