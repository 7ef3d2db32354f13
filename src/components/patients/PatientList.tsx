import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { usePatientList } from '../../hooks/usePatientList';
import { Callout, IconButton, layout, Spinner } from '../kit';
import { SyncNotices } from '../sync/SyncNotices';
import { TabBarSpacer } from '../tabs/TabScreen';
import { PatientListEmptyState } from './PatientListEmptyState';
import { PatientListRow } from './PatientListRow';

interface PatientListProps {
  query: string;
  onOpen(patientId: string): void;
  onAdd(): void;
}

// In viewport heights. FlatList's default of 2 would load the next page without any scrolling.
const END_REACHED_THRESHOLD = 0.3;

export function PatientList({ query, onOpen, onAdd }: PatientListProps): ReactElement {
  const { t } = useTranslation();
  const { patients, status, loadingMore, isIncomplete, loadMore, refresh } = usePatientList(query);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };

  return (
    <FlatList
      testID="patient-list"
      data={patients}
      renderItem={({ item }) => <PatientListRow patient={item} onOpen={onOpen} />}
      onEndReached={() => loadMore()}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.panel}
        />
      }
      contentContainerStyle={[layout.column, styles.content]}
      ListHeaderComponent={<SyncNotices />}
      ListEmptyComponent={
        <PatientListEmptyState
          status={status}
          isSearching={query !== ''}
          onAdd={onAdd}
          onRetry={refresh}
        />
      }
      ListFooterComponent={
        <>
          {loadingMore && <Spinner />}
          {isIncomplete && (
            <Callout alert tone="caution" message={t('patients.incomplete')}>
              <IconButton icon="refresh" label={t('common.retry')} onPress={refresh} />
            </Callout>
          )}
          <TabBarSpacer />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
