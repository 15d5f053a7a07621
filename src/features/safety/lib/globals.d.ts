/** Installed by react-native-get-random-values. */
declare var crypto: { getRandomValues(array: Uint8Array): Uint8Array };

/** Built into Hermes. */
declare function btoa(binary: string): string;
