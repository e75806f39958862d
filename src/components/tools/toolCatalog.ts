import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Diff from 'lucide-react-native/icons/diff';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers2 from 'lucide-react-native/icons/layers-2';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Scale from 'lucide-react-native/icons/scale';

/** Each key is also the calculator's key in the `tools` translations. */
export const CALCULATORS = {
  gauge: { routeName: 'Gauge', icon: Grid3x3 },
  yarnUsage: { routeName: 'YarnUsage', icon: Scale },
  shaping: { routeName: 'Shaping', icon: Diff },
  heldDouble: { routeName: 'HeldDouble', icon: Layers2 },
  needles: { routeName: 'NeedleSizes', icon: PencilRuler },
  units: { routeName: 'UnitConverter', icon: ArrowLeftRight },
} as const;

export type CalculatorName = keyof typeof CALCULATORS;
