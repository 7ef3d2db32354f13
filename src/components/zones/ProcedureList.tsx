import {
  proceduresFor,
  zonesOfRegion,
  type Choice,
  type Procedure,
  type Region,
} from '@semblante/domain';
import uniq from 'lodash-es/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../kit';
import { ProcedureRow } from './ProcedureRow';

export interface ProcedureListProps {
  region: Region;
  selections: readonly Choice[];
  onToggle(choice: Choice): void;
}

/** The catalog's procedures for `region`, grouped by category. */
export function ProcedureList({ region, selections, onToggle }: ProcedureListProps): ReactElement {
  const { t } = useTranslation();
  // Paired zones always toggle together, so the first zone represents the region.
  const zoneCode = zonesOfRegion(region)[0].code;
  const procedures = proceduresFor(zoneCode);
  const categories = uniq(procedures.map(procedure => procedure.category));
  const selectedCodes = selections
    .filter(selection => selection.zoneCode === zoneCode)
    .map(selection => selection.procedureCode);

  const renderProcedure = ({ code, nameKey, cautions }: Procedure): ReactElement => (
    <ProcedureRow
      key={code}
      name={t(nameKey)}
      caution={cautions[region] && t(`catalog.cautions.${cautions[region]}`)}
      checked={selectedCodes.includes(code)}
      onToggle={() => onToggle({ zoneCode, procedureCode: code })}
    />
  );

  return (
    <>
      {categories.map(category => (
        <Section key={category} title={t(`catalog.categories.${category}`)}>
          {procedures.filter(procedure => procedure.category === category).map(renderProcedure)}
        </Section>
      ))}
    </>
  );
}
