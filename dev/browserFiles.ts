import type { TextFile } from './fakes/createFakeFileStore';

/** Decodes UTF-8 and, unlike `File.text`, keeps a byte-order mark. */
async function readFile(file: File): Promise<TextFile> {
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer());
  return { name: file.name, text };
}

/** Opens the browser's file dialog. Resolves with no files when the user cancels. */
export async function chooseFiles(options: { allowsMultiple: boolean }): Promise<TextFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = options.allowsMultiple;
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(readFile));
}

export function downloadFile({ name, text }: TextFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text]));
  link.click();
  URL.revokeObjectURL(link.href);
}
