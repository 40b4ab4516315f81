// Hermes provides TextEncoder and Expo installs TextDecoder, but neither declares a type for it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  constructor(encoding: 'utf-8', options: { fatal: boolean });
  decode(bytes: Uint8Array): string;
}

declare const performance: { now(): number };

declare function queueMicrotask(callback: () => void): void;
