import { EventEmitter, once } from "node:events";
import { buffer } from "node:stream/consumers";
import { createSmtpMailer } from "@twomorrow/server/utils/mailer";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export const MAIL_FROM = "Twomorrow <hello@twomorrow.example>";

/** A loopback SMTP server that keeps what it receives, and a `mailer` that sends to it. */
export async function startMailbox(port = 0) {
  const messages = [];
  const events = new EventEmitter();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acknowledge) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({ to: session.envelope.rcptTo[0].address, subject, text });
      events.emit("message", messages.at(-1));
      acknowledge();
    },
  });
  // A sender that disconnects in mid-session is not the mailbox's failure.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;

  return {
    smtpUrl,
    mailer: createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }),
    messages,
    events,
    getLatestCode: (email) =>
      messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)[0],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
