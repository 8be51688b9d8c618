import type { Shared } from './share';

/** Uses the browser's share sheet where there is one, and the clipboard elsewhere. */
export async function shareText(text: string): Promise<Shared> {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}

function download(href: string, name: string): Shared {
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return 'saved';
}

export async function shareImage(dataUri: string, name: string): Promise<Shared> {
  return download(dataUri, name);
}

export async function shareFile(blob: Blob, name: string): Promise<Shared> {
  const url = URL.createObjectURL(blob);
  // The browser reads the blob some time after the click.
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
  return download(url, name);
}
