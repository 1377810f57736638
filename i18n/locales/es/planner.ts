import type { planner as english } from "../en/planner";

export const planner: typeof english = {
	"map.airport": "Mapa de {airport}",
	"map.route": "Mapa del trayecto a {airport}",
	"planner.leaveAt": "Sal de casa a las",
	"planner.atHome": "En casa serán las {time}",
	"planner.leaveIn": "En {duration}",
	"planner.leaveNow": "Sal ya",
	"planner.desk": "La facturación sigue cerrando a las {close}. Sal antes de las {leave} para llegar.",
	"refusal.home_too_far":
		"Ese lugar está demasiado lejos del aeropuerto para ir por carretera o en tren. Elige desde dónde saldrás.",
};
