package event

import (
	"bytes"
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
)

func TestBatchKeepsAnyTextInsideItsPayload(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		text := rapid.StringOf(rapid.RuneFrom([]rune("a я,\"\\\n\r\u2028"))).Draw(t, "text")
		userIDs := uuid.UUIDs{uuid.New(), uuid.New()}
		payload, err := json.Marshal(text)
		require.NoError(t, err)
		expected := Received{Name: PushMessage, Payload: payload, UserIDs: userIDs.Strings()}

		var batch bytes.Buffer
		require.NoError(t, encodeBatch(&batch, []Event{New(PushMessage, text, userIDs...), New(PushMessage, text, userIDs...)}))

		require.Equal(t, []Received{expected, expected}, slices.Collect(decodeBatch(batch.Bytes())))
	})
}
