import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
	"reminder.flight": "{flight} nach {city}",
	"reminder.channel": "Erinnerungen an Check-in und Losgehen",
	"reminder.alertsChannel": "Flugänderungen",
	"reminder.onlineOpen": "Online-Check-in ist geöffnet: {flight}",
	"reminder.onlineOpenBody": "Geöffnet von {at} bis {deadline}.",
	"reminder.onlineClose": "Online-Check-in schließt bald: {flight}",
	"reminder.onlineCloseBody": "Check bis {deadline} ein.",
	"reminder.deskClose": "Der Schalter schließt bald: {flight}",
	"reminder.deskCloseBody": "Check-in und Gepäckaufgabe in {airport} schließen um {deadline}.",
	"reminder.leave": "Jetzt losgehen: {flight}",
	"reminder.leaveBody": "Geh um {at} los, um bis {deadline} in {airport} zu sein.",
	"reminder.leaveForDeskBody": "Geh bis {at} los. Der Check-in in {airport} schließt weiterhin um {deskCloses}.",
	"alerts.empty": "Noch keine Meldungen",
	"alerts.emptyHint": "Verspätungen, Gate-Wechsel und Annullierungen deiner Flüge erscheinen hier.",
	"alerts.signedOut": "Melde dich an, um Meldungen zu erhalten",
	"alerts.new": "Neu",
	"alerts.off": "Mitteilungen sind aus",
	"alerts.offHint": "Nichts wird klingeln. Änderungen stehen weiter in der Liste der Meldungen.",
	"alerts.offHintWeb":
		"Erinnerungen erscheinen nur auf dieser Seite. Änderungen stehen weiter in der Liste der Meldungen.",
	"alerts.turnOn": "Einschalten",
	"alerts.openSettings": "Einstellungen öffnen",
	"alerts.exact": "Erinnerungen auf die Minute",
	"alerts.exactHint": "Android kann sie verzögern, wenn du diese App nicht unter „Wecker und Erinnerungen“ zulässt.",
	"alerts.webOnly":
		"Im Browser klingeln Erinnerungen nur, solange diese Seite offen ist, und Meldungen kommen nur, solange sie zu sehen ist.",
};
