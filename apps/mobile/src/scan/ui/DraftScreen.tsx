import { useEffect, type ReactElement, type ReactNode } from 'react';

import { QueryScreen, StackScreen } from '../../components';
import { useRootNavigation } from '../../routes';
import type { DraftView } from '../readDraft';
import { useScan } from './useScan';

interface DraftScreenProps {
  title: string;
  scanId: string;
  children: (draft: DraftView) => ReactNode;
}

/** Loads a draft for a screen, and returns to the chat once it is saved or discarded. */
export function DraftScreen({ title, scanId, children }: DraftScreenProps): ReactElement {
  const navigation = useRootNavigation();
  const query = useScan(scanId);
  const isClosed = query.data?.draft === null;

  useEffect(() => {
    if (isClosed && navigation.isFocused()) navigation.popToTop();
  }, [isClosed, navigation]);

  return (
    <QueryScreen title={title} query={query}>
      {({ draft }) => (draft ? children(draft) : <StackScreen title={title} />)}
    </QueryScreen>
  );
}
