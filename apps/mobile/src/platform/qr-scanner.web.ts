/** A phone's own camera opens the QR code's link in its browser. */
export const qrScanner = undefined;
