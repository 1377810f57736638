import type { account as english } from "../en/account";

export const account: typeof english = {
	"welcome.title": "Pünktlich zum Flug",
	"welcome.hint": "Check-in-Fristen, Änderungen und die Zeit zum Losfahren, für dich und deine Mitreisenden.",
	"welcome.expired": "Deine Anmeldung ist abgelaufen. Deine Reisen sind noch auf diesem Gerät.",
	"welcome.email": "E-Mail-Adresse",
	"welcome.emailHint": "Wir schicken dir einen Code. Es gibt kein Passwort.",
	"welcome.badEmail": "Gib eine Adresse wie name@example.com ein",
	"welcome.send": "Code senden",
	"welcome.skip": "Überspringen",
	"welcome.code": "Code",
	"welcome.sentTo": "Gib die 6 Ziffern ein, die wir an {email} geschickt haben.",
	"welcome.printed": "Dieser Demo-Server verschickt keine Mails. Der Code steht in seinem Terminal.",
	"welcome.shortCode": "Der Code hat 6 Ziffern",
	"welcome.resend": "Neuen Code senden",
	"welcome.otherEmail": "Andere Adresse verwenden",
	"refusal.wrong_code": "Der Code ist falsch oder abgelaufen",
	"refusal.mail_failed": "Der Code konnte nicht gesendet werden. Versuch es gleich noch einmal.",
};
