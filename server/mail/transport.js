import nodemailer from 'nodemailer';

export const CONNECTIONS = 4;

const SMTP_OPTIONS = {
  pool: true,
  maxConnections: CONNECTIONS,
  // The outbox decides what is tried again.
  maxRequeues: 1,
  connectionTimeout: 15_000,
  socketTimeout: 60_000,
  idleTimeout: 30_000,
};

// `mailTransport` holds nodemailer's options for a backend that keeps its mail, as the demo does.
export const canSendMail = (settings) => Boolean(settings.mailTransport ?? settings.smtpUrl);

export function openTransport(settings) {
  const domain = settings.publicUrl ? new URL(settings.publicUrl).hostname : 'localhost';
  const transport = nodemailer.createTransport(
    settings.mailTransport ?? { url: settings.smtpUrl, ...SMTP_OPTIONS },
  );
  return {
    /** A mail has one recipient, so a refusal rejects and never hides behind an acceptance. */
    send: (mail, signal) =>
      transport.sendMail({
        from: settings.mailFrom ?? `no-reply@${domain}`,
        to: { address: mail.recipient },
        replyTo: mail.replyTo ? { address: mail.replyTo } : undefined,
        subject: mail.subject,
        text: mail.body,
        // The same id on every try lets a mailbox drop the copy that a crash may cause.
        messageId: `<${mail.id}@${domain}>`,
        headers: { 'Auto-Submitted': 'auto-generated' },
        signal,
      }),
    close: () => transport.close(),
  };
}
