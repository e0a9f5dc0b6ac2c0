import { spacing } from '@homnay/design';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components';
import { ScanEntry } from '../../scan/ui';
import { useStoreQuery } from '../../state';
import { listTimeline, type TimelineEntry } from '../timeline';
import { MessageEntry } from './MessageEntry';
import { OutgoingEntry } from './OutgoingEntry';
import type { MessageSender } from './useMessageSender';

const PAGE_SIZE = 30;

// Each keystroke in the composer renders the timeline again.
const MemoizedMessageEntry = memo(MessageEntry);
const MemoizedScanEntry = memo(ScanEntry);

interface TimelineProps {
  sender: MessageSender;
  emptyState: ReactElement;
}

export function Timeline({ sender, emptyState }: TimelineProps): ReactElement {
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const query = useStoreQuery(['chatTimeline', entryCount], db => listTimeline(db, entryCount), {
    keepsPreviousResult: true,
  });
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const newestEntryId = query.data?.[0]?.id;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [newestEntryId]);

  function renderEntry(entry: TimelineEntry): ReactElement {
    switch (entry.kind) {
      case 'message':
        return <MemoizedMessageEntry message={entry} />;
      case 'outgoing':
        return <OutgoingEntry message={entry} sender={sender} />;
      case 'scan':
        return <MemoizedScanEntry scanId={entry.id} />;
    }
  }

  return (
    <QueryContent query={query}>
      {entries =>
        entries.length === 0 ? (
          emptyState
        ) : (
          <FlatList
            ref={listRef}
            inverted
            role="log"
            data={entries}
            renderItem={({ item }) => <View id={item.id}>{renderEntry(item)}</View>}
            // Browsers read the DOM, where an inverted list has its newest entry first.
            aria-owns={entries
              .map(({ id }) => id)
              .reverse()
              .join(' ')}
            onEndReached={() => {
              if (entries.length === entryCount) setEntryCount(entryCount + PAGE_SIZE);
            }}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.list}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
