/** A value that the panel can watch. */
export type Signal<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
};

export function signal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** One that survives a reload of this tab. */
export function lastingSignal<Value>(name: string, initial: Value): Signal<Value> {
  const lasting = signal(
    (JSON.parse(sessionStorage.getItem(name) ?? 'null') as Value | null) ?? initial,
  );
  lasting.subscribe((value) => sessionStorage.setItem(name, JSON.stringify(value)));
  return lasting;
}
