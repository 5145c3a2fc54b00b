export class SpectrogramStore {
  readonly drawing = (): void => {};
  readonly visibleLegend = [];
  readonly hasContent = false;
  constructor(readonly dependencies: object) {}
}
