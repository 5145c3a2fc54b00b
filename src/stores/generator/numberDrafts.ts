import { makeAutoObservable } from 'mobx';

import { NUMBER_SETTINGS, type NumberSetting } from './generatorSettings';

type CommitHandler = (name: NumberSetting, value: number) => void;

/**
 * Numbers that are still being typed. They take effect only when committed, because typing "−30"
 * passes through −3 and typing "2000" through 20.
 */
export class NumberDrafts {
  /** Null stands for text that is not a valid number. */
  private readonly valuesByName = new Map<string, number | null>();
  private readonly onCommit: CommitHandler;

  constructor(onCommit: CommitHandler) {
    this.onCommit = onCommit;
    makeAutoObservable<this, 'onCommit'>(this, { onCommit: false });
  }

  get isValid(): boolean {
    return ![...this.valuesByName.values()].includes(null);
  }

  setDraft(name: NumberSetting, value: number | null): void {
    this.valuesByName.set(name, value);
  }

  discardDrafts(names: readonly string[]): void {
    for (const name of names) this.valuesByName.delete(name);
  }

  /** Applies a valid draft and discards an invalid one. */
  commitDraft(name: NumberSetting): void {
    const value = this.valuesByName.get(name);
    this.valuesByName.delete(name);
    if (typeof value === 'number') this.onCommit(name, value);
  }

  commitAllDrafts(): void {
    for (const name of NUMBER_SETTINGS) this.commitDraft(name);
  }
}
