export interface FailureSwitch {
  setFailing(isFailing: boolean): void;
  isFailing(): boolean;
  /** Throws while the switch is on. */
  throwIfFailing(): void;
}

export function createFailureSwitch(operationName: string): FailureSwitch {
  let isOn = false;

  return {
    setFailing(isFailing) {
      isOn = isFailing;
    },
    isFailing: () => isOn,
    throwIfFailing() {
      if (isOn) {
        throw new Error(`Simulated failure of ${operationName}`);
      }
    },
  };
}
