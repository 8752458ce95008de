package realtime

import (
	"context"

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
		h.orders.RecordPosition(context.Background(), userID, position)
	})
}

// parsePing takes an event's name and arguments.
func parsePing(args []any) (api.Position, bool) {
	if len(args) < 2 || args[0] != pingEventName {
		return api.Position{}, false
	}
	payload, isObject := args[1].(map[string]any)
	if !isObject || api.GetSchema("Position").VisitJSON(payload) != nil {
		return api.Position{}, false
	}
	position := api.Position{Lat: payload["lat"].(float64), Lon: payload["lon"].(float64)}
	if heading, hasHeading := payload["heading"].(float64); hasHeading {
		position.Heading = &heading
	}
	return position, true
}
