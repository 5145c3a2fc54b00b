export class GeneratorStore {
  constructor(readonly dependencies: object) {}
}
