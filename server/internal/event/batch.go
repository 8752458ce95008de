package event

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"iter"
	"strings"
)

// Received is an Event as it arrives from the relay, with UserIDs in text form.
type Received struct {
	Name Name
	// Payload is JSON. The listener reuses its memory for the next batch.
	Payload []byte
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

func decodeBatch(batch []byte) iter.Seq[Received] {
	return func(yield func(Received) bool) {
		for line := range bytes.Lines(batch) {
			name, afterName, _ := bytes.Cut(bytes.TrimSuffix(line, []byte("\n")), []byte(" "))
			userIDs, payload, _ := bytes.Cut(afterName, []byte(" "))
			if !yield(Received{Name: Name(name), Payload: payload, UserIDs: strings.Split(string(userIDs), ",")}) {
				return
			}
		}
	}
}
