import { EmptyState, TextField } from '@homnay/design';
import { useFocusEffect } from '@react-navigation/native';
import { Search, SearchX } from 'lucide-react-native';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { QueryContent } from '../../../components';
import { useStoreQuery } from '../../../state';
import { searchTransactions } from '../../search';
import { TransactionList } from './TransactionList';

const PAGE_SIZE = 50;

interface TransactionSearchProps {
  /** Called for Android's Back button. */
  onClose: () => void;
}

function useBackButton(onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress])
  );
}

export function TransactionSearch({ onClose }: TransactionSearchProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [request, setRequest] = useState({ text: '', limit: PAGE_SIZE });
  const deferredRequest = useDeferredValue(request);
  const results = useStoreQuery(
    ['transactionSearch', deferredRequest, i18n.language],
    db => searchTransactions(db, t, deferredRequest),
    { keepsPreviousResult: true }
  );
  useBackButton(onClose);

  function loadNextPage(): void {
    if (results.data?.length === request.limit) {
      setRequest({ ...request, limit: request.limit + PAGE_SIZE });
    }
  }

  const emptyState = deferredRequest.text.trim() ? (
    <EmptyState icon={SearchX} title={t('common.noResults')} />
  ) : (
    <EmptyState
      icon={Search}
      title={t('finance.search.promptTitle')}
      message={t('finance.search.promptMessage')}
    />
  );
  return (
    <>
      <TextField
        label={t('finance.search.label')}
        hideLabel
        placeholder={t('finance.search.placeholder')}
        value={request.text}
        onChangeText={text => setRequest({ text, limit: PAGE_SIZE })}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <QueryContent query={results}>
        {transactions => (
          <TransactionList
            transactions={transactions}
            ListEmptyComponent={results.isPlaceholderData ? null : emptyState}
            onEndReached={loadNextPage}
          />
        )}
      </QueryContent>
    </>
  );
}
