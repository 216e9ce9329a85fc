import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Column } from '@/components/Flex';
import { MessageState } from '@/components/MessageState';
import { RoseArt } from '@/components/RoseArt';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import { SyncMarker } from '@/features/journal/SyncMarker';
import { UploadStatus } from '@/features/media/UploadStatus';
import { BuriedItemActions } from '@/features/tombstone/BuriedItemActions';
import { CoveredPhoto } from '@/features/tombstone/CoveredPhoto';
import { getRose } from '@/features/tombstone/scene/roses';
import { useBuriedItems } from '@/features/tombstone/useBuriedItems';
import { fontFamilies, spacing } from '@/theme';
import { formatDate } from '@/utils/dates';

const MAX_HEADING_LABEL_LENGTH = 80;

export function BuriedItemScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const navigation = useNavigation();
  const items = useBuriedItems();
  const index = items.findIndex(({ data }) => data.id === route.params.itemId);
  const item = items[index];

  if (!item) {
    return (
      <Sheet>
        <MessageState
          title="It’s no longer here."
          message="Your stone keeps all it has grown."
          action={{ label: 'Close', onPress: () => navigation.goBack() }}
        />
      </Sheet>
    );
  }

  const { id, label, localDate, photoMediaId } = item.data;
  return (
    <Sheet footer={<BuriedItemActions item={item} />}>
      <Column gap="sm" align="center" style={{ paddingBottom: spacing.xs }}>
        <RoseArt size={56} variant={getRose(items.length - 1 - index).variant} />
        <ThemedText role="heading" variant="eyebrow" align="center">
          Laid to rest {formatDate(localDate, 'd MMMM yyyy')}
        </ThemedText>
        <ThemedText
          variant={label.length > MAX_HEADING_LABEL_LENGTH ? 'quote' : 'subtitle'}
          align="center"
          selectable
          style={{ alignSelf: 'stretch', fontFamily: fontFamilies.serifItalic }}
        >
          {label}
        </ThemedText>
        <SyncMarker syncState={item.syncState} />
      </Column>
      {photoMediaId && <CoveredPhoto photoId={photoMediaId} />}
      <UploadStatus parentId={id} />
    </Sheet>
  );
}
