/** Mail is plain text only, so nothing that a user wrote can become markup in it. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
