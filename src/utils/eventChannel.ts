type Handler<Value> = (value: Value) => Promise<void>;

export interface EventChannel<Value> {
  setHandler(handler: Handler<Value>): void;
  /** Waits until there is a handler, and resolves when it has finished. */
  emit(value: Value): Promise<void>;
}

export function createEventChannel<Value = void>(): EventChannel<Value> {
  let resolveFirstHandler: (handler: Handler<Value>) => void;
  let currentHandler = new Promise<Handler<Value>>(resolve => {
    resolveFirstHandler = resolve;
  });

  return {
    setHandler(handler) {
      resolveFirstHandler(handler);
      currentHandler = Promise.resolve(handler);
    },
    emit: value => currentHandler.then(handler => handler(value)),
  };
}
