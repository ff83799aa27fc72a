import nodemailer from 'nodemailer';

export const CONNECTIONS = 4;

const SMTP_OPTIONS = {
  pool: true,
  maxConnections: CONNECTIONS,
  connectionTimeout: 15_000,
  socketTimeout: 60_000,
  idleTimeout: 30_000,
};

// `mailTransport` holds nodemailer's options for a backend that keeps its mail, as the demo does.
export const canSendMail = (settings) => Boolean(settings.mailTransport ?? settings.smtpUrl);

export const openTransport = (settings) =>
  nodemailer.createTransport(settings.mailTransport ?? { url: settings.smtpUrl, ...SMTP_OPTIONS }, {
    from: settings.mailFrom,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
