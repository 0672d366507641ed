import { createTransport } from "nodemailer";
import { createMailer } from "../Mailer";

jest.mock("nodemailer", () => ({ createTransport: jest.fn() }));

function transportFor(SMTP_URL) {
  createMailer({ SMTP_URL, MAIL_FROM: "hailstep@example.com" });
  return createTransport.mock.lastCall[0];
}

test("mail is never sent in the clear, except on loopback", () => {
  expect(transportFor("smtp://a%40b:p%2Fw@mail.invalid")).toMatchObject({
    port: 587,
    requireTLS: true,
    ignoreTLS: false,
    auth: { user: "a@b", pass: "p/w" },
  });
  expect(transportFor("smtps://mail.invalid")).toMatchObject({
    port: 465,
    secure: true,
  });
  expect(transportFor("smtp://127.0.0.1.mail.invalid").requireTLS).toBe(true);
  expect(transportFor("smtp://127.0.0.1:1025").requireTLS).toBe(false);
});

test("a wrong setting is named, and its value is not shown", () => {
  expect(() => transportFor("https://user:secret@mail.invalid")).toThrow(
    /^The setting SMTP_URL is wrong: (?!.*secret)/,
  );
});
