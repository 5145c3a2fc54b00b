export class CalibrationStore {
  constructor(readonly dependencies: object) {}
}
