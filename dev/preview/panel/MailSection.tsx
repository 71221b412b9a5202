import type { PreviewPhone } from '../environment';
import { Attachment } from './Attachment';
import { Section } from './controls';

interface MailSectionProps {
  phone: PreviewPhone;
  otherPhone: PreviewPhone;
}

export function MailSection({ phone, otherPhone }: MailSectionProps) {
  const { drafts, sharedFiles } = phone.handle.services.mailer;
  const draft = drafts.at(-1);
  const sharedFile = sharedFiles.at(-1);

  return (
    <>
      <Section title="Last mail">
        {draft ? (
          <>
            <div>{draft.subject}</div>
            <p>To: {draft.recipient ?? 'no recipient yet'}</p>
            <pre className="mail-body">{draft.body}</pre>
            {draft.attachments.map(file => (
              <Attachment key={file.name} file={file} receivingPhone={otherPhone} />
            ))}
          </>
        ) : (
          <p>A mail from the {phone.label} phone appears here.</p>
        )}
      </Section>
      {sharedFile && (
        <Section title="Last shared file">
          <Attachment file={sharedFile} receivingPhone={otherPhone} />
        </Section>
      )}
    </>
  );
}
