export class ReferenceStore {
  readonly overlays = [];
  constructor(readonly dependencies: object) {}
}
