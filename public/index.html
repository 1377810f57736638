<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="color-scheme" content="light dark" />
		<title>Flight Planner</title>
		<style id="expo-reset">
			html, body { height: 100%; }
			body { overflow: hidden; }
			#root { display: flex; height: 100%; flex: 1; }
			@media (prefers-color-scheme: dark) { body { background: #0a121c; } }
			@media (prefers-reduced-motion: reduce) {
				* { animation-duration: 1ms !important; animation-delay: 0s !important; transition-duration: 0s !important; }
			}
		</style>
	</head>
	<body>
		<noscript>Flight Planner needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
