import type { ReactNode } from 'react';

import type { Range } from '../../dsp/range';
import { WEIGHTINGS, type Weighting } from '../../measurement/settings';
import type { KnownLevel } from '../../measurement/steadyReading';
import { useLocale } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';
import { NumberField } from '../../ui/NumberField';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const SOURCES = ['calibrator', 'meter'] as const;
const CALIBRATOR_LEVELS_DB = [94, 104, 114];
const METER_RANGE_DB: Range = { min: 30, max: 150 };

interface KnownLevelValues {
  source: KnownLevel['source'];
  calibratorLevelDb: number;
  meterLevelDb: number | null;
  meterWeighting: Weighting;
}

export const DEFAULT_KNOWN_LEVEL_VALUES: KnownLevelValues = {
  source: 'calibrator',
  calibratorLevelDb: 94,
  meterLevelDb: null,
  meterWeighting: 'A',
};

/** Null while the meter's reading is missing or invalid. */
export function getKnownLevel(values: KnownLevelValues): KnownLevel | null {
  const { source, calibratorLevelDb, meterLevelDb, meterWeighting: weighting } = values;
  if (source === 'calibrator') return { source, levelDb: calibratorLevelDb };
  return meterLevelDb === null ? null : { source, levelDb: meterLevelDb, weighting };
}

export interface KnownLevelFieldsProps {
  values: KnownLevelValues;
  onChange(values: KnownLevelValues): void;
}

export function KnownLevelFields({ values, onChange }: KnownLevelFieldsProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <ChipGroup
        label={t('calibration.match.title')}
        options={SOURCES.map((value) => ({ value, label: t(`calibration.match.${value}.name`) }))}
        value={values.source}
        onSelect={(source) => onChange({ ...values, source })}
      />
      <Text color="muted">{t(`calibration.match.${values.source}.instruction`)}</Text>
      {values.source === 'calibrator' ? (
        <Section title={t('calibration.match.calibrator.level')}>
          <ChipGroup
            label={t('calibration.match.calibrator.level')}
            options={CALIBRATOR_LEVELS_DB.map((value) => ({ value, label: `${value} dB` }))}
            value={values.calibratorLevelDb}
            onSelect={(calibratorLevelDb) => onChange({ ...values, calibratorLevelDb })}
          />
        </Section>
      ) : (
        <>
          <Section title={t('calibration.match.meter.weighting')}>
            <ChipGroup
              label={t('calibration.match.meter.weighting')}
              options={WEIGHTINGS.map((value) => ({ value, label: value }))}
              value={values.meterWeighting}
              onSelect={(meterWeighting) => onChange({ ...values, meterWeighting })}
            />
          </Section>
          <NumberField
            label={t('calibration.match.meter.level')}
            unit={`dB(${values.meterWeighting})`}
            range={METER_RANGE_DB}
            value={values.meterLevelDb}
            onChange={(meterLevelDb) => onChange({ ...values, meterLevelDb })}
          />
        </>
      )}
    </>
  );
}
