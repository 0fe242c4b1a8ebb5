/** Phones have no hardware keyboard to listen to. The browser version reports each key. */
export function useHardwareKeys(_onKey: (key: string) => boolean): void {}
