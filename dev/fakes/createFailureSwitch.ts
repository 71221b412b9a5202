export interface FailureSwitch {
  setFailing(isFailing: boolean): void;
  /** Throws while the switch is on. */
  throwIfFailing(): void;
}

export function createFailureSwitch(operationName: string): FailureSwitch {
  let isOn = false;

  return {
    setFailing(isFailing) {
      isOn = isFailing;
    },
    throwIfFailing() {
      if (isOn) {
        throw new Error(`Simulated failure of ${operationName}`);
      }
    },
  };
}
