import type { planner as english } from "../en/planner";

export const planner: typeof english = {
	"map.airport": "Karte von {airport}",
	"map.route": "Karte des Wegs nach {airport}",
	"planner.leaveAt": "Losfahren um",
	"planner.atHome": "Zu Hause ist das {time}",
	"planner.leaveIn": "In {duration}",
	"planner.leaveNow": "Jetzt losfahren",
	"planner.desk": "Der Check-in schließt trotzdem um {close}. Fahr bis {leave} los, um es zu schaffen.",
	"refusal.home_too_far":
		"Dieser Ort ist für Straße oder Bahn zu weit vom Flughafen entfernt. Wähle, von wo du losfährst.",
};
