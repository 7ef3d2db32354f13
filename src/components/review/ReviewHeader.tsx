import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { usePatient } from '../../hooks/usePatient';
import type { SessionView } from '../../types/session';
import { layout, Text, TopBar } from '../kit';
import { SessionSyncBadge } from '../patients/SessionSyncBadge';

interface ReviewHeaderProps {
  session: SessionView;
  onBack(): void;
  /** Controls at the right end of the top bar. */
  children: ReactNode;
}

export function ReviewHeader({ session, onBack, children }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { patient } = usePatient(session.patientId);
  return (
    <>
      <TopBar
        title={t('projection.review.title', { day: format.day(session.createdAt) })}
        subtitle={format.time(session.createdAt)}
        onBack={onBack}
      >
        {children}
      </TopBar>
      <View style={[layout.column, layout.row, styles.summary]}>
        <Text variant="strong" numberOfLines={1} style={layout.fill}>
          {patient?.name}
        </Text>
        <SessionSyncBadge session={session} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.sm },
});
