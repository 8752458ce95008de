package mail_test

import (
	"errors"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"porukam/server/dev/fake"
	"porukam/server/dev/testserver"
	"porukam/server/internal/job"
	"porukam/server/internal/mail"
)

func enqueueMail(server *testserver.Server, subject string) {
	require.NoError(server.T, mail.Enqueue(server.DB.WithContext(server.T.Context()), server.Clock.Now(), subject, "Body"))
}

func TestDeliveredMailLeavesTheQueue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	enqueueMail(server, "Subject")

	server.RunJobs()

	assert.Equal(t, []fake.Mail{{Subject: "Subject", Body: "Body"}}, server.Mail.ListMessages())
	assert.Zero(t, server.CountRows("queued_mails"))
}

func TestRolledBackMailIsNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	errRollback := errors.New("rollback")
	err := server.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, mail.Enqueue(tx, server.Clock.Now(), "Subject", "Body"))
		return errRollback
	})
	require.ErrorIs(t, err, errRollback)

	server.RunJobs()

	assert.Empty(t, server.Mail.ListMessages())
}

func TestFailedMailIsRetriedLaterAndDoesNotBlockTheQueue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	enqueueMail(server, "First")
	enqueueMail(server, "Second")
	failure := errors.New("server is down")
	server.Mail.SetFailure(failure)
	require.ErrorIs(t, job.RunOnce(t.Context(), server.Jobs), failure)
	server.Mail.SetFailure(nil)

	server.RunJobs()
	assert.Len(t, server.Mail.ListMessages(), 1)
	server.AdvanceClock(time.Minute)

	assert.Equal(t, []fake.Mail{{Subject: "Second", Body: "Body"}, {Subject: "First", Body: "Body"}}, server.Mail.ListMessages())
}

func TestConcurrentJobsSendEachMailOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var expected []fake.Mail
	for index := range 20 {
		enqueueMail(server, strconv.Itoa(index))
		expected = append(expected, fake.Mail{Subject: strconv.Itoa(index), Body: "Body"})
	}

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return job.RunOnce(t.Context(), server.Jobs) })
	}

	require.NoError(t, group.Wait())
	assert.ElementsMatch(t, expected, server.Mail.ListMessages())
}
