import type { ReactElement } from 'react';
import { SessionNotFound } from '../components/review/SessionNotFound';
import { ConsentWithdrawn } from '../components/zones/ConsentWithdrawn';
import { ZonePlanner } from '../components/zones/ZonePlanner';
import { useZonePlan } from '../hooks/zones/useZonePlan';
import type { ScreenProps } from '../types/navigation';

export function ZonesScreen({ route, navigation }: ScreenProps<'Zones'>): ReactElement {
  const plan = useZonePlan(route.params.sessionId, navigation);
  const goBack = (): void => navigation.goBack();

  if (!plan) return <SessionNotFound onBack={goBack} />;
  if (plan.isConsentWithdrawn) {
    const { patientId } = plan.session;
    const editPatient = (): void => navigation.navigate('PatientForm', { patientId });
    return <ConsentWithdrawn onEditPatient={editPatient} onBack={goBack} />;
  }
  return <ZonePlanner plan={plan} onBack={goBack} />;
}
