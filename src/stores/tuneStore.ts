export class TuneStore {
  readonly overlays = [];
  constructor(readonly dependencies: object) {}
}
