import { action, actionBound, makeObservable, observable } from 'mobx';
import { decrementCursor, incrementCursor, snapCursor, type TimeScale } from './cursor';
import type { CapacitorState } from './model';
import { computeTimeConstant } from './segment';

/** Observable, so that moving it renders only the components that read it. */
export class GraphCursor {
  /** The time that the graphs are read at, or undefined while they show the live values. */
  seconds: number | undefined = undefined;
  private axisSeconds = 0;

  constructor(private readonly state: CapacitorState) {
    makeObservable(this, {
      seconds: observable,
      setAxis: action,
      moveToFraction: actionBound,
      moveByTimeConstant: actionBound,
    });
  }

  /** Also turns the cursor off: a screen reader leaves it on, and its time may not be on the new axis. */
  setAxis(axisSeconds: number): void {
    this.axisSeconds = axisSeconds;
    this.seconds = undefined;
  }

  moveToFraction(axisFraction: number | undefined): void {
    this.seconds =
      axisFraction === undefined
        ? undefined
        : snapCursor(axisFraction * this.axisSeconds, this.getTimeScale());
  }

  moveByTimeConstant(direction: 1 | -1): void {
    const getNextSeconds = direction === 1 ? incrementCursor : decrementCursor;
    this.seconds = getNextSeconds(this.seconds, this.getTimeScale());
  }

  private getTimeScale(): TimeScale {
    return { timeConstant: computeTimeConstant(this.state.parameters), axisSeconds: this.axisSeconds };
  }
}
