import type { ReactElement } from 'react';
import type { BlockerView } from '../../hooks/projection/useProjection';
import type { IconName } from '../kit';
import { StatusMessage } from './StatusMessage';

interface BlockerMessageProps {
  blocker: BlockerView;
}

const ICONS: Partial<Record<BlockerView['code'], IconName>> = {
  not_generated: 'face-woman-shimmer-outline',
  offline: 'cloud-off-outline',
  generation_refused: 'tune-variant',
  generation_timeout: 'timer-sand-complete',
  consent_required: 'shield-off-outline',
};

export function BlockerMessage({ blocker }: BlockerMessageProps): ReactElement {
  const { code, title, message } = blocker;
  return (
    <StatusMessage
      icon={ICONS[code] ?? 'alert-outline'}
      tone={code === 'not_generated' ? 'accent' : 'caution'}
      title={title}
      message={message}
    />
  );
}
