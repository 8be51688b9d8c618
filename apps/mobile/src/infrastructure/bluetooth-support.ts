/** `unasked`: a tap may turn to Bluetooth by itself. Known without loading the Bluetooth library. */
export const bluetoothSupport: 'unasked' | 'on_request' | 'none' = 'unasked';
