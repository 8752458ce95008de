package user_test

import (
	"context"
	"fmt"
	"log"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/seed"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
)

var licencePhoto = seed.DrawLicence("6255443322")

// smsChannel replaces the fake SMS gateway, which logs phone numbers on purpose.
type smsChannel chan string

func (c smsChannel) Send(_ context.Context, _, text string) error {
	c <- text
	return nil
}

// personalData is an account in use and the texts that identify its owner.
type personalData struct {
	client *testserver.Client
	texts  []string
}

func signUpBySMS(server *testserver.Server, messages smsChannel, phone string, request api.SignUpRequest) *testserver.Client {
	anonymous := server.NewClient("")
	anonymous.Post("/auth/code", api.SignInCodeRequest{Phone: phone}).RequireSuccess()
	code := strings.Fields(<-messages)[0]
	session := testserver.Decode[api.Session](anonymous.Post("/auth/verify", api.VerifyRequest{Phone: phone, Code: code}))
	client := server.NewClient(session.Token)
	client.User = testserver.Decode[api.User](client.Post("/me", request))
	return client
}

// startAfterRide returns a server on which an invited passenger and a driver have used every feature that stores personal data.
func startAfterRide(t *testing.T) (server *testserver.Server, passengerData, driverData personalData) {
	messages := make(smsChannel, 1)
	server = testserver.Start(t, func(options *app.Options) { options.SMS = messages })

	driver := signUpBySMS(server, messages, "+79205551122", api.SignUpRequest{Name: "Евграф", Role: api.RoleDriver, CityID: testserver.CityID})
	driver.Put("/driver/profile", api.DriverProfileRequest{
		CarMake: "Kia", CarModel: "Rio", CarColor: "white", Plate: "Х987ХХ62", LicenceNo: "6255443322",
	}).RequireSuccess()
	driver.UploadLicencePhoto(licencePhoto).RequireSuccess()
	driver.Post("/dev/drivers/"+driver.User.ID.String()+"/approve", nil).RequireSuccess()

	signUp := testserver.NewInviteeRequest(driver.GetReferrals().Code)
	signUp.Name = "Аграфена"
	passenger := signUpBySMS(server, messages, "+79205553344", signUp)
	passenger.Put("/places/saved/home", api.Place{Label: "Дачная улица, 7", Lat: 54.61234, Lon: 39.71234}).RequireSuccess()
	passenger.LinkCard(fakebank.ApproveToken)
	operator := server.CreateOperator()
	stuckOrder := server.AssignOrder(passenger, driver, testserver.NewOrderRequest(300))
	operator.Post("/operator/orders/"+stuckOrder.ID.String()+"/close", api.ReasonRequest{Reason: "Евграф и Аграфена не отвечают"}).RequireSuccess()

	request := testserver.NewCardOrderRequest(300)
	request.Comment, request.EntranceNumber = new("Домофон сломан"), new("7-й")
	order := server.CompleteRide(passenger, driver, request)
	passenger.RateOrder(order, api.RatingRequest{Stars: 5, Comment: new("Довёз до калитки")}).RequireSuccess()
	operator.Post("/operator/drivers/"+driver.User.ID.String()+"/suspend", api.ReasonRequest{Reason: "Номер Х987ХХ62 не читается"}).RequireSuccess()
	server.RunJobs()

	passengerTexts := []string{
		"9205553344", "Аграфена", "Дачная улица", "54.61234", "Домофон сломан", "7-й", "Довёз до калитки",
		request.Pickup.Label, request.Dropoff.Label, "54.6105",
	}
	driverTexts := []string{"9205551122", "Евграф", "Х987ХХ62", "6255443322", "Довёз до калитки"}
	return server, personalData{passenger, passengerTexts}, personalData{driver, driverTexts}
}

// findTablesContaining searches every column of every table.
func findTablesContaining(server *testserver.Server, text string) (matchingTables []string) {
	db := server.DB.WithContext(server.T.Context())
	tables, err := db.Migrator().GetTables()
	require.NoError(server.T, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(server.T, db.Table(table+" AS scanned").Where("strpos(scanned::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func assertDeletionWipesTables(server *testserver.Server, data personalData) {
	for _, text := range data.texts {
		require.NotEmpty(server.T, findTablesContaining(server, text), "%s must be stored before deletion", text)
	}
	data.client.Delete("/me").RequireSuccess()
	for _, text := range data.texts {
		assert.Empty(server.T, findTablesContaining(server, text), text)
	}
}

func TestNoTableHoldsADeletedPassengersData(t *testing.T) {
	t.Parallel()
	server, passengerData, _ := startAfterRide(t)

	assertDeletionWipesTables(server, passengerData)
}

func TestNoTableOrFileHoldsADeletedDriversData(t *testing.T) {
	t.Parallel()
	server, _, driverData := startAfterRide(t)
	require.Len(t, server.ListUploads(), 1)

	assertDeletionWipesTables(server, driverData)

	assert.Empty(t, server.ListUploads())
}

// The logger is global, so this test is not parallel.
func TestNoLogOrMailHoldsPersonalData(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	previousOutput, previousLevel := log.Writer(), slog.SetLogLoggerLevel(slog.LevelDebug)
	log.SetOutput(logFile)
	t.Cleanup(func() {
		log.SetOutput(previousOutput)
		slog.SetLogLoggerLevel(previousLevel)
		logFile.Close()
	})
	server, passengerData, driverData := startAfterRide(t)

	passengerData.client.Delete("/me").RequireSuccess()
	driverData.client.Delete("/me").RequireSuccess()

	logContent, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, strings.ToLower(string(logContent)), "deleteuser")
	require.NotEmpty(t, server.Mail.ListMessages())
	output := fmt.Sprint(string(logContent), server.Mail.ListMessages())
	for _, text := range slices.Concat(passengerData.texts, driverData.texts) {
		assert.NotContains(t, output, text)
	}
}
