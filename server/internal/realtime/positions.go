package realtime

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"porukam/server/api"
)

const pingEventName = "driver:ping"

// receivePositions records the client's pings. Any other event disconnects the client.
func (h *Hub) receivePositions(client *socket.Socket, userID uuid.UUID) {
	client.Conn().Transport().(*transport).handleEvent = func(event []byte) {
		position, isValid := parsePing(event)
		_, isRegistered := h.server.Sockets().Sockets().Load(client.Id())
		switch {
		case !isRegistered:
			// The client sent DISCONNECT but kept its connection, which a sign-out would no longer find.
			client.Conn().Close(false)
		case !isValid:
			client.Disconnect(true)
		default:
			h.orders.RecordPosition(userID, position)
		}
	}
}

func parsePing(event []byte) (position api.Position, isValid bool) {
	var name string
	var payload struct{ Lat, Lon, Heading *float64 }
	if json.Unmarshal(event, &[]any{&name, &payload}) != nil || name != pingEventName {
		return api.Position{}, false
	}
	if !isInRange("lat", payload.Lat) || !isInRange("lon", payload.Lon) || (payload.Heading != nil && !isInRange("heading", payload.Heading)) {
		return api.Position{}, false
	}
	return api.Position{Lat: *payload.Lat, Lon: *payload.Lon, Heading: payload.Heading}, true
}

// isInRange reads the range from the Position schema itself, because the generic validator costs more than the rest of a ping.
func isInRange(property string, value *float64) bool {
	schema := api.GetSchema("Position").Properties[property].Value
	return value != nil && *value >= *schema.Min && *value <= *schema.Max
}
