import nodemailer from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({
        from: mailFrom,
        to: { address: to },
        subject,
        text,
      }),
  };
}
