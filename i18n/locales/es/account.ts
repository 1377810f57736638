import type { account as english } from "../en/account";

export const account: typeof english = {
	"welcome.title": "Llega a tu vuelo",
	"welcome.hint": "Plazos de check-in, avisos de cambios y la hora de salir de casa, para ti y tus acompañantes.",
	"welcome.expired": "Tu sesión ha caducado. Tus viajes siguen en este dispositivo.",
	"welcome.email": "Correo electrónico",
	"welcome.emailHint": "Te enviamos un código. No hay contraseña.",
	"welcome.badEmail": "Escribe una dirección como nombre@example.com",
	"welcome.send": "Enviar código",
	"welcome.skip": "Omitir",
	"welcome.code": "Código",
	"welcome.sentTo": "Escribe los 6 dígitos que hemos enviado a {email}.",
	"welcome.printed": "Este servidor de prueba no envía correo. El código está en su terminal.",
	"welcome.shortCode": "El código tiene 6 dígitos",
	"welcome.resend": "Enviar otro código",
	"welcome.otherEmail": "Usar otra dirección",
	"refusal.wrong_code": "El código es incorrecto o ha caducado",
	"refusal.mail_failed": "No se ha podido enviar el código. Inténtalo en un momento.",
};
