package realtime

import (
	"github.com/google/uuid"
	"github.com/tidwall/gjson"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"porukam/server/api"
)

const pingEventName = "driver:ping"

// receivePositions records the client's pings. Any other event disconnects the client.
func (h *Hub) receivePositions(client *socket.Socket, userID uuid.UUID) {
	getTransport(client).handleEvent = func(event []byte) {
		position, isValid := parsePing(event)
		if !isValid {
			client.Disconnect(true)
			return
		}
		h.orders.RecordPosition(userID, position)
	}
}

func parsePing(event []byte) (position api.Position, isValid bool) {
	ping := gjson.ParseBytes(event)
	if !gjson.ValidBytes(event) || !ping.IsArray() || ping.Get("0").Str != pingEventName {
		return api.Position{}, false
	}
	lat, lon, heading := ping.Get("1.lat"), ping.Get("1.lon"), ping.Get("1.heading")
	position = api.Position{Lat: lat.Num, Lon: lon.Num}
	if heading.Type != gjson.Null {
		position.Heading = new(heading.Num)
	}
	return position, isInRange("lat", lat) && isInRange("lon", lon) && (position.Heading == nil || isInRange("heading", heading))
}

// isInRange reads the range from the Position schema itself, because the generic validator costs more than the rest of a ping.
func isInRange(property string, value gjson.Result) bool {
	schema := api.GetSchema("Position").Properties[property].Value
	return value.Type == gjson.Number && value.Num >= *schema.Min && value.Num <= *schema.Max
}
