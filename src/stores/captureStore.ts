export class CaptureStore {
  constructor(readonly dependencies: object) {}
}
