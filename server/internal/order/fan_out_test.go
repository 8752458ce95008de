package order_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// relayRecorder stands where a server's sockets do, so that a test needs no socket for each of many drivers.
type relayRecorder struct {
	mutex        sync.Mutex
	recipientIDs []string
}

func startRelayRecorder(f fixture) *relayRecorder {
	recorder := &relayRecorder{}
	listener := &event.Listener{DB: f.DB, Subscriber: recorder}
	var group sync.WaitGroup
	group.Go(func() { listener.Run(f.T.Context()) })
	f.T.Cleanup(group.Wait)
	testserver.WaitUntil(f.T, "the listener is connected", listener.IsConnected)
	return recorder
}

func (r *relayRecorder) DeliverEvent(received event.Received) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if received.Name == event.OrderNew {
		r.recipientIDs = append(r.recipientIDs, received.UserIDs...)
	}
}

func (r *relayRecorder) HandleMissedEvents() {}

func (r *relayRecorder) listRecipientIDs() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.recipientIDs)
}

func TestOrderReaches500Recipients(t *testing.T) {
	const recipientCount = 500
	f := startFixture(t)
	sockets := []*testserver.Socket{f.driver.OpenSocket()}
	db := f.DB.WithContext(t.Context())
	require.NoError(t, db.Exec(`
		WITH created AS (
			INSERT INTO users (id, auth_id, phone, name, role, city_id, language, created_at)
			SELECT gen_random_uuid(), index, '', '', 'driver', 'ryazan', 'ru', now() FROM generate_series(3, ?) AS index RETURNING id
		), profiles AS (
			INSERT INTO driver_profiles (user_id, car_make, car_model, car_color, plate, licence_no, status, submitted_at)
			SELECT id, '', '', '', id, id, 'approved', now() FROM created
		)
		INSERT INTO driver_presences (driver_id, city_id, online, lat, lon, last_seen_at)
		SELECT created.id, city_id, online, lat, lon, last_seen_at FROM created, driver_presences`, recipientCount).Error)
	sockets = append(sockets, f.CreateOnlineDriver().OpenSocket())
	relay := startRelayRecorder(f)

	order := f.createOrder()

	var stored model.Order
	require.NoError(t, db.Take(&stored, "id = ?", order.ID).Error)
	assert.Len(t, stored.RecipientIDs, recipientCount)
	for _, socket := range sockets {
		assert.Equal(t, order.ID, testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew).ID)
	}
	testserver.WaitUntil(t, "the relay has delivered every event", func() bool { return len(relay.listRecipientIDs()) == recipientCount })
	assert.ElementsMatch(t, uuid.UUIDs(stored.RecipientIDs).Strings(), relay.listRecipientIDs())
}
