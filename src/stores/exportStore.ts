export class ExportStore {
  constructor(readonly dependencies: object) {}
}
