import { useRef } from 'react';
import { downloadFile } from '../../browserFiles';
import type { TextFile } from '../../fakes/createFakeFileStore';
import type { PreviewPhone } from '../environment';

/** The fake renderer stores a PDF as the HTML that the phone would print. */
function PdfViewer({ file }: { file: TextFile }) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  return (
    <>
      <button onClick={() => dialogRef.current?.showModal()}>Show document</button>
      <dialog ref={dialogRef} className="document-dialog">
        <iframe title={file.name} srcDoc={file.text} sandbox="" />
        <button onClick={() => dialogRef.current?.close()}>Close</button>
      </dialog>
    </>
  );
}

interface AttachmentProps {
  file: TextFile;
  receivingPhone: PreviewPhone;
}

export function Attachment({ file, receivingPhone }: AttachmentProps) {
  function handleOpenClick() {
    receivingPhone.handle.services.incomingFiles.openFile(file);
    receivingPhone.show();
  }

  return (
    <>
      <p>{file.name}</p>
      <div className="row">
        {file.name.endsWith('.whorder') && (
          <button onClick={handleOpenClick}>Open on {receivingPhone.label}</button>
        )}
        {file.name.endsWith('.pdf') ? (
          <PdfViewer file={file} />
        ) : (
          <button onClick={() => downloadFile(file)}>Download</button>
        )}
      </div>
    </>
  );
}
