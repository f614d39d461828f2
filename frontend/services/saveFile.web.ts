export async function saveFile(name: string, mimeType: string, contents: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
