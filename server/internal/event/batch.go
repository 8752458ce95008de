package event

import (
	"encoding/json"
	"fmt"
	"io"
	"strings"
)

// Received is an Event as it arrives from the relay: Payload is JSON, and UserIDs are in text form.
type Received struct {
	Name    Name
	Payload string
	UserIDs []string
}

// encodeBatch writes one line per event, "NAME USER_ID,USER_ID PAYLOAD", so that a listener forwards payloads without parsing them.
func encodeBatch(batch io.Writer, events []Event) error {
	encoder := json.NewEncoder(batch)
	for _, event := range events {
		fmt.Fprintf(batch, "%s %s ", event.Name, strings.Join(event.UserIDs.Strings(), ","))
		if err := encoder.Encode(event.Payload); err != nil {
			return fmt.Errorf("encode event %s: %w", event.Name, err)
		}
	}
	return nil
}

func decodeBatch(batch string) []Received {
	var events []Received
	for line := range strings.Lines(batch) {
		name, afterName, _ := strings.Cut(strings.TrimSuffix(line, "\n"), " ")
		userIDs, payload, _ := strings.Cut(afterName, " ")
		events = append(events, Received{Name: Name(name), Payload: payload, UserIDs: strings.Split(userIDs, ",")})
	}
	return events
}
