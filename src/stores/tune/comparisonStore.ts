import { makeAutoObservable, observableRef, reaction } from 'mobx';

import type { Measurement } from '../../storage/referenceFormat';
import { TUNING_SIDES, type Slot, type TuningSide } from '../../storage/tuningJobFormat';
import { SIXTHS, type BandLevels } from '../../tuning/bandLevels';
import { computeDeviation, subtractLevels, type Deviation } from '../../tuning/comparison';
import type { ReferenceStore } from '../referenceStore';
import type { LiveSource } from '../references/liveMeasurement';
import type { JobStore } from './jobStore';
import type { RecordStore } from './recordStore';
import {
  convertToScale,
  findScaleShiftDb,
  getLiveLevels,
  getMeasurementLevels,
  type ScaledLevels,
} from './scaledLevels';
import type { TargetStore } from './targetStore';

interface Dependencies extends LiveSource {
  references: ReferenceStore;
  job: JobStore;
  records: RecordStore;
  target: TargetStore;
}

interface CurveSource {
  /** `live`, `target`, the id of a slot, or the id of a reference. */
  id: string;
  label: string;
  measurement?: Measurement;
}

/** The difference is `first` minus `second`. */
interface Pair<Item> {
  first: Item;
  second: Item;
}

interface Preset extends Pair<string> {
  label: string;
}

interface Comparison {
  difference: BandLevels;
  deviation: Deviation | null;
  /** True when the curves have unrelated scales, so that their mean difference was removed. */
  isShapeOnly: boolean;
}

function getSlotId({ side, stage }: Slot): string {
  return `${side}-${stage}`;
}

/** The difference between two of: the live curve, the target, the job's measurements, the references. */
export class ComparisonStore {
  private readonly dependencies: Dependencies;
  /** Null compares the selected side with the target. */
  private selectedIds: Pair<string> | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'selectedIds'>(this, {
      dependencies: false,
      selectedIds: observableRef,
    });
    reaction(
      () => dependencies.job.filledSlots.length,
      () => this.selectSources(null),
    );
  }

  get sources(): CurveSource[] {
    const { settings, job, records, references } = this.dependencies;
    const { t } = settings.locale;
    const otherReferences = references.items.filter(
      ({ id }) => !job.filledSlots.some(({ record }) => record.referenceId === id),
    );
    return [
      { id: 'live', label: t('plot.live') },
      { id: 'target', label: t('tune.steps.target') },
      ...job.filledSlots.map((slot) => ({
        id: getSlotId(slot),
        label: records.getName(slot.record),
        measurement: slot.record.measurement,
      })),
      ...otherReferences
        .reverse()
        .map((reference) => ({ id: reference.id, label: reference.name, measurement: reference })),
    ];
  }

  /** The usual comparisons, as far as the job has their measurements. */
  get presets(): Preset[] {
    const { t } = this.dependencies.settings.locale;
    const { channels } = this.dependencies.job.values;
    const stage = channels.left.after && channels.right.after ? 'after' : 'before';
    const getSideCode = (side: TuningSide): string => t(`generator.sideCodes.${side}`);
    const presets: Preset[] = [
      ...TUNING_SIDES.map((side) => ({
        label: `${getSideCode(side)} − ${t('tune.steps.target')}`,
        ...this.getTargetPair(side),
      })),
      {
        label: `${getSideCode('left')} − ${getSideCode('right')}`,
        first: getSlotId({ side: 'left', stage }),
        second: getSlotId({ side: 'right', stage }),
      },
      ...TUNING_SIDES.map((side) => ({
        label: `${getSideCode(side)}: ${t('tune.curves.after')} − ${t('tune.curves.before')}`,
        first: getSlotId({ side, stage: 'after' }),
        second: getSlotId({ side, stage: 'before' }),
      })),
      { label: `${t('plot.live')} − ${t('tune.steps.target')}`, first: 'live', second: 'target' },
    ];
    return presets.filter((preset) => this.findSources(preset));
  }

  get selectedSources(): Pair<CurveSource> {
    const defaultIds = this.getTargetPair(this.dependencies.job.values.side);
    const candidates = [this.selectedIds ?? defaultIds, ...this.presets];
    return candidates.flatMap((ids) => this.findSources(ids) ?? [])[0];
  }

  get selectedPreset(): Preset | null {
    const { first, second } = this.selectedSources;
    return (
      this.presets.find((preset) => preset.first === first.id && preset.second === second.id) ??
      null
    );
  }

  get isLive(): boolean {
    return Object.values(this.selectedSources).some(({ id }) => id === 'live');
  }

  /** Null while a selected live curve does not exist. */
  get result(): Comparison | null {
    const { job, target } = this.dependencies;
    const sources = [this.selectedSources.first, this.selectedSources.second];
    const measured = sources.map((source) => this.getMeasuredLevels(source));
    const bands = (measured[0] ?? measured[1])?.bands ?? SIXTHS;
    const [first, second] = sources.map(({ id }, index) =>
      id === 'target' ? target.getLevels(bands) : measured[index],
    );
    if (!first || !second) return null;
    const difference = subtractLevels(convertToScale(first, second, job.values.rangeHz), second);
    return {
      difference,
      deviation: computeDeviation(difference, job.values.rangeHz),
      isShapeOnly: findScaleShiftDb(first.scale, second.scale) === null,
    };
  }

  selectSources(ids: Pair<string> | null): void {
    this.selectedIds = ids;
  }

  /** The latest measurement of `side`, and the target. */
  private getTargetPair(side: TuningSide): Pair<string> {
    const stage = this.dependencies.job.values.channels[side].after ? 'after' : 'before';
    return { first: getSlotId({ side, stage }), second: 'target' };
  }

  private findSources(ids: Pair<string>): Pair<CurveSource> | null {
    const first = this.sources.find(({ id }) => id === ids.first);
    const second = this.sources.find(({ id }) => id === ids.second);
    return first && second ? { first, second } : null;
  }

  private getMeasuredLevels({ id, measurement }: CurveSource): ScaledLevels | null {
    if (id === 'live') return getLiveLevels(this.dependencies);
    return measurement ? getMeasurementLevels(measurement) : null;
  }
}
