export const planner = {
	"map.airport": "Map of {airport}",
	"map.route": "Map of the way to {airport}",
	"planner.leaveAt": "Leave home at",
	"planner.atHome": "At home that is {time}",
	"planner.leaveIn": "In {duration}",
	"planner.leaveNow": "Leave now",
	"planner.desk": "Check-in still closes at {close}. Leave by {leave} to make it.",
	"refusal.home_too_far":
		"That home is too far from the airport to plan by road or rail. Choose where you will set off from.",
};
