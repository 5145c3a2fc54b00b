export class LevelMonitorStore {
  constructor(readonly dependencies: object) {}
}
