import type { Guide, Instruction } from '@semblante/domain';
import type { ColorName } from '../../config/theme';
import type { IconName } from '../kit';

export const selectInstruction = (guide: Guide): Instruction => guide.caption.instruction;

export const INSTRUCTION_STYLES: Record<Instruction, { icon: IconName; color: ColorName }> = {
  starting: { icon: 'camera-outline', color: 'text' },
  oneFace: { icon: 'account-outline', color: 'text' },
  moreLeftCheek: { icon: 'arrow-left', color: 'amber' },
  lessRightCheek: { icon: 'arrow-left', color: 'amber' },
  moreRightCheek: { icon: 'arrow-right', color: 'amber' },
  lessLeftCheek: { icon: 'arrow-right', color: 'amber' },
  closer: { icon: 'arrow-expand', color: 'amber' },
  farther: { icon: 'arrow-collapse', color: 'amber' },
  center: { icon: 'image-filter-center-focus', color: 'amber' },
  chinUp: { icon: 'arrow-up', color: 'amber' },
  chinDown: { icon: 'arrow-down', color: 'amber' },
  level: { icon: 'spirit-level', color: 'amber' },
  again: { icon: 'camera-retake-outline', color: 'amber' },
  hold: { icon: 'check', color: 'mint' },
};
