/** Covers the output's latency, the room's decay and the analysis window. */
const TAIL_SECONDS = 2;

/** The generator's sines that may still be in the input. Its clock is the analyzed audio. */
export class OwnToneLog {
  private readonly remainingSecondsByHz = new Map<number, number>();

  get frequenciesHz(): number[] {
    return [...this.remainingSecondsByHz.keys()];
  }

  /** `playingHz` is null while the generator plays no sine. */
  advanceTime(elapsedSeconds: number, playingHz: number | null): void {
    const { remainingSecondsByHz } = this;
    remainingSecondsByHz.forEach((seconds, hz) => {
      if (seconds > elapsedSeconds) remainingSecondsByHz.set(hz, seconds - elapsedSeconds);
      else remainingSecondsByHz.delete(hz);
    });
    if (playingHz !== null) remainingSecondsByHz.set(playingHz, TAIL_SECONDS);
  }
}
