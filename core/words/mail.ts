import type { Language } from "./languages";

export const SIGN_IN_MAIL: Record<Language, { subject: string; text: string }> = {
	en: {
		subject: "Your Flight Planner code",
		text: "Your sign-in code is {code}.\n\nIt works once, for {minutes} minutes. If you did not ask for it, ignore this message.",
	},
	de: {
		subject: "Dein Code für Flight Planner",
		text: "Dein Anmeldecode lautet {code}.\n\nEr gilt einmal, für {minutes} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.",
	},
	es: {
		subject: "Tu código de Flight Planner",
		text: "Tu código de acceso es {code}.\n\nSirve una vez, durante {minutes} minutos. Si no lo has pedido, ignora este mensaje.",
	},
};
