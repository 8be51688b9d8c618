// A browser shows a chooser of its own for every connection, so it waits to be asked.
export const bluetoothSupport = 'bluetooth' in navigator ? 'on_request' : 'none';
