import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
	"reminder.flight": "{flight} a {city}",
	"reminder.channel": "Recordatorios de check-in y de salida",
	"reminder.alertsChannel": "Cambios en el vuelo",
	"reminder.onlineOpen": "Check-in online abierto: {flight}",
	"reminder.onlineOpenBody": "Abierto desde las {at} hasta las {deadline}.",
	"reminder.onlineClose": "El check-in online cierra pronto: {flight}",
	"reminder.onlineCloseBody": "Haz el check-in antes de las {deadline}.",
	"reminder.deskClose": "El mostrador cierra pronto: {flight}",
	"reminder.deskCloseBody": "El check-in y la entrega de equipaje en {airport} cierran a las {deadline}.",
	"reminder.leave": "Sal ya: {flight}",
	"reminder.leaveBody": "Sal a las {at} para estar en {airport} a las {deadline}.",
	"reminder.leaveForDeskBody": "Sal antes de las {at}. El check-in en {airport} sigue cerrando a las {deskCloses}.",
	"alerts.empty": "Aún no hay avisos",
	"alerts.emptyHint": "Aquí verás los retrasos, cambios de puerta y cancelaciones de tus vuelos.",
	"alerts.signedOut": "Inicia sesión para recibir avisos",
	"alerts.new": "Nuevo",
	"alerts.off": "Los avisos están desactivados",
	"alerts.offHint": "No sonará nada. Los cambios siguen apareciendo en la lista de avisos.",
	"alerts.offHintWeb": "Los recordatorios solo se ven en esta página. Los cambios siguen en la lista de avisos.",
	"alerts.turnOn": "Activar",
	"alerts.openSettings": "Abrir ajustes",
	"alerts.exact": "Recordatorios al minuto",
	"alerts.exactHint": "Android puede retrasarlos si no permites esta app en «Alarmas y recordatorios».",
	"alerts.webOnly":
		"En un navegador, los recordatorios solo suenan con esta página abierta, y los avisos solo llegan mientras está a la vista.",
};
