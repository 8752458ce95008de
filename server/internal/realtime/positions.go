package realtime

import (
	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/time/rate"

	"porukam/server/api"
)

const (
	pingEventName = "driver:ping"
	// The app pings every 4 s. The burst covers pings that a slow network delivers together.
	maxEventsPerSecond = 2
	maxEventBurst      = 30
)

// receivePositions records the client's pings. Any other event, or too many, disconnects the client.
func (h *Hub) receivePositions(client *socket.Socket, userID uuid.UUID) {
	limiter := rate.NewLimiter(maxEventsPerSecond, maxEventBurst)
	client.OnAny(func(args ...any) {
		position, isValid := parsePing(args)
		if !isValid || !limiter.Allow() {
			client.Disconnect(true)
			return
		}
		h.orders.RecordPosition(userID, position)
	})
}

// parsePing takes an event's name and arguments. It reads the ranges from the Position schema itself,
// because the generic validator costs more than the rest of a ping.
func parsePing(args []any) (api.Position, bool) {
	if len(args) < 2 || args[0] != pingEventName {
		return api.Position{}, false
	}
	payload, _ := args[1].(map[string]any)
	lat, isLatValid := readCoordinate(payload, "lat")
	lon, isLonValid := readCoordinate(payload, "lon")
	position := api.Position{Lat: lat, Lon: lon}
	if _, hasHeading := payload["heading"]; !hasHeading {
		return position, isLatValid && isLonValid
	}
	heading, isHeadingValid := readCoordinate(payload, "heading")
	position.Heading = &heading
	return position, isLatValid && isLonValid && isHeadingValid
}

func readCoordinate(payload map[string]any, name string) (value float64, isValid bool) {
	schema := api.GetSchema("Position").Properties[name].Value
	value, isNumber := payload[name].(float64)
	return value, isNumber && value >= *schema.Min && value <= *schema.Max
}
