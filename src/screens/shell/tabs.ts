import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';

/** The routes of app/(tabs), from left to right. */
export const TABS = [
  { name: 'index', icon: ChartNoAxesColumn },
  { name: 'references', icon: Layers },
  { name: 'generator', icon: AudioWaveform },
  { name: 'tools', icon: Wrench },
  { name: 'settings', icon: Settings },
] as const;
