import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Spline from 'lucide-react-native/icons/spline';
import { observer } from 'mobx-react-lite';

import { WINDOW_NAMES } from '../../dsp/windows';
import { FFT_SIZES, SIXTH_GRIDS } from '../../measurement/settings';
import { useLocale, useStores } from '../../ui/appContext';
import { Section } from '../../ui/Section';
import { SettingRow } from './SettingRow';

export const AnalysisSettings = observer(function AnalysisSettings() {
  const { settings, analysis } = useStores();
  const { t, formatNumber, formatCompact } = useLocale();
  const { sampleRateHz } = analysis;
  const formatBinWidth = (fftSize: number): string => formatNumber(sampleRateHz / fftSize, 2);
  return (
    <Section title={t('settings.analysis')}>
      <SettingRow
        name="fftSize"
        icon={AudioWaveform}
        note={t('settings.fftSize.binWidth', {
          binWidth: formatBinWidth(settings.values.fftSize),
          sampleRate: formatCompact(sampleRateHz / 1000),
        })}
        options={FFT_SIZES.map((value) => ({
          value,
          label: formatNumber(value, 0),
          detail: t('settings.fftSize.option', {
            binWidth: formatBinWidth(value),
            duration: formatNumber((1000 * value) / sampleRateHz, 0),
          }),
        }))}
      />
      <SettingRow
        name="window"
        icon={Spline}
        options={WINDOW_NAMES.map((value) => ({
          value,
          label: t(`settings.window.${value}.label`),
          detail: t(`settings.window.${value}.detail`),
        }))}
      />
      <SettingRow
        name="sixthGrid"
        icon={ChartNoAxesColumn}
        options={SIXTH_GRIDS.map((value) => ({
          value,
          label: t(`settings.sixthGrid.${value}.label`),
          detail: t(`settings.sixthGrid.${value}.detail`),
        }))}
      />
    </Section>
  );
});
