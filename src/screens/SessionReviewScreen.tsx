import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PresentButton } from '../components/compare/PresentButton';
import { Button, Footer, layout, Screen, Section, Text } from '../components/kit';
import { ReviewHeader } from '../components/review/ReviewHeader';
import { ReviewSimulation } from '../components/review/ReviewSimulation';
import { SessionNotFound } from '../components/review/SessionNotFound';
import { ShareFooter } from '../components/review/ShareFooter';
import { UnsavedSessionNotice } from '../components/review/UnsavedSessionNotice';
import { RotateView } from '../components/zones/RotateView';
import { SelectionList } from '../components/zones/SelectionList';
import { radius, space } from '../config/theme';
import { useDeleteSession } from '../hooks/projection/useDeleteSession';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../types/navigation';

export function SessionReviewScreen({
  navigation,
  route,
}: ScreenProps<'SessionReview'>): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession(route.params.sessionId);
  const { confirmDeletion, isDeleting } = useDeleteSession(route.params.sessionId);
  const [scrollViewSize, onScrollViewLayout] = useMeasuredSize();
  const [isPresenting, setIsPresenting] = useState(false);
  if (!session) return isDeleting ? null : <SessionNotFound onBack={navigation.goBack} />;

  const { captures, selections, projection, patientId } = session;
  const comparisonProps = projection &&
    captures.frontal && { projection, frontal: captures.frontal };
  return (
    <Screen>
      <ReviewHeader session={session} onBack={navigation.goBack}>
        {comparisonProps && <PresentButton onPress={() => setIsPresenting(true)} />}
      </ReviewHeader>
      <ScrollView onLayout={onScrollViewLayout} contentContainerStyle={styles.content}>
        {comparisonProps && scrollViewSize && (
          <ReviewSimulation
            {...comparisonProps}
            selections={selections}
            scrollViewSize={scrollViewSize}
            presenting={isPresenting}
            onExitPresentation={() => setIsPresenting(false)}
          />
        )}
        <View style={[layout.column, styles.content]}>
          <UnsavedSessionNotice session={session} />
          {!projection && (
            <Text variant="note" color="textSoft">
              {t('projection.review.noSimulation')}
            </Text>
          )}
          <Section title={t('projection.review.plan')}>
            <SelectionList selections={selections} />
          </Section>
          {Object.keys(captures).length > 0 && (
            <Section title={t('projection.review.photos')}>
              <RotateView captures={captures} selections={selections} style={styles.photos} />
            </Section>
          )}
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('projection.review.delete')}
            onPress={confirmDeletion}
          />
        </View>
      </ScrollView>
      {projection ? <ShareFooter patientId={patientId} projection={projection} /> : <Footer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  photos: { borderRadius: radius.md },
});
