const KEEP_URL_MS = 60_000;

/** A browser downloads the file. */
export function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
  return Promise.resolve();
}
