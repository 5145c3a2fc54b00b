export class ResonanceStore {
  constructor(readonly dependencies: object) {}
}
