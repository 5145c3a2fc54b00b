import { getWindowResponse, type WindowName } from '../../dsp/windows';

const TABLE_STEP_BINS = 0.01;
const TABLE_SIZE = 61;

export interface Tone {
  /** Position in bins, with a fraction. */
  bin: number;
  power: number;
}

/** r = (c − a)/(a + 2b + c) for three adjacent magnitudes. It rises with the tone's offset. */
function computeRatio(below: number, center: number, above: number): number {
  return (above - below) / (below + 2 * center + above);
}

/** Locates a tone between bins from the window's own shape. A parabola fails on the flat-top. */
export class ToneEstimator {
  private readonly windowName: WindowName;
  /** Element i is the ratio of a tone i·TABLE_STEP_BINS above the center bin. */
  private readonly ratios: Float64Array;

  constructor(windowName: WindowName) {
    this.windowName = windowName;
    this.ratios = Float64Array.from({ length: TABLE_SIZE }, (_, index) => {
      const offset = index * TABLE_STEP_BINS;
      return computeRatio(
        getWindowResponse(windowName, offset + 1),
        getWindowResponse(windowName, offset),
        getWindowResponse(windowName, offset - 1),
      );
    });
  }

  /** `getPower` returns unweighted powers, of which `bin` is a local maximum. */
  estimateTone(bin: number, getPower: (bin: number) => number): Tone {
    const getMagnitude = (index: number): number => Math.sqrt(Math.max(0, getPower(index)));
    const ratio = computeRatio(getMagnitude(bin - 1), getMagnitude(bin), getMagnitude(bin + 1));
    const offset = Math.sign(ratio) * this.findOffset(Math.abs(ratio));
    return {
      bin: bin + offset,
      power: getPower(bin) / getWindowResponse(this.windowName, offset) ** 2,
    };
  }

  private findOffset(ratio: number): number {
    const { ratios } = this;
    let index = 1;
    while (index < TABLE_SIZE - 1 && ratios[index] < ratio) index++;
    const fraction = (ratio - ratios[index - 1]) / (ratios[index] - ratios[index - 1]);
    return (index - 1 + Math.min(1, fraction)) * TABLE_STEP_BINS;
  }
}
