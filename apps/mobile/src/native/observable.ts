export type Unsubscribe = () => void;

export interface EventSource<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export interface Emitter<Event> extends EventSource<Event> {
  emit: (event: Event) => void;
}

/** A value that notifies its subscribers when it changes. */
export interface Observable<Value> extends EventSource<Value> {
  getValue: () => Value;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => {
      for (const listener of [...listeners]) listener(event);
    },
  };
}

/** An emitter that holds the latest event emitted with no subscriber for the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvents: Event[] = [];
  return {
    subscribe: listener => {
      listeners.add(listener);
      for (const event of bufferedEvents.splice(0)) listener(event);
      return () => listeners.delete(listener);
    },
    emit: event => {
      if (listeners.size === 0) bufferedEvents = [event];
      for (const listener of [...listeners]) listener(event);
    },
  };
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const { subscribe, emit } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue: value => {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emit(value);
    },
  };
}
